import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for an icon on a solid fill. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactElement {
  const { tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />;
}
