import type { ReactElement } from 'react';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = TOUCH_TARGET_SIZE }: IconBadgeProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </Column>
  );
}
