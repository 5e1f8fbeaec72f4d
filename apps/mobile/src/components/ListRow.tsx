import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../theme/tokens';
import { useIsNarrowWindow } from '../theme/useIsNarrowWindow';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_BADGE_SIZE = 34;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleTone?: Tone;
  /** A control beside the row's own touch target. It replaces the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  titleTone,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const badgeSize = useIsNarrowWindow() ? NARROW_BADGE_SIZE : undefined;
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} size={badgeSize} />}
      <Column flex>
        <Text variant="label" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
          {!accessory && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.sm,
  },
});
