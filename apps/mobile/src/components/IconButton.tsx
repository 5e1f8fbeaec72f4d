import type { ReactElement } from 'react';
import type { Tone } from '../theme/palette';
import { radius } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone = 'accent',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={{ borderRadius: radius.round }}>
      <IconBadge icon={icon} tone={tone} />
    </Touchable>
  );
}
