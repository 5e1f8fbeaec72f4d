import type { CalendarDate, DayLog } from '@kilowage/core';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DayRow } from '../../features/days/DayRow';
import { useLocale } from '../../locales/LocaleContext';
import { fixedColors } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';

interface SwipeableDayRowProps {
  day: DayLog;
  onOpen(date: CalendarDate): void;
  onDelete(day: DayLog): void;
}

export const SwipeableDayRow = memo(function SwipeableDayRow({
  day,
  onOpen,
  onDelete,
}: SwipeableDayRowProps): ReactElement {
  const { t } = useLocale();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The touch that swipes a row also ends as a press on it.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [day.date]);
  // The list recycles rows, because mounting a swipeable is slow.
  useLayoutEffect(() => swipeableRef.current?.reset(), [day.date]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(day);
  }

  const renderDeleteAction = (): ReactElement => (
    <View style={styles.action}>
      {isSwiped && (
        <Touchable
          aria-label={t('common.delete')}
          onPress={requestDeletion}
          style={styles.deleteButton}
        >
          <Icon name="trash" color={fixedColors.onFill} size={22} />
          <Text variant="caption" weight="semibold" color={fixedColors.onFill} isCompact>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <DayRow
        day={day}
        onPress={() => !isSwiped && onOpen(day.date)}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(day)
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, overflow: 'visible' },
  action: { width: 96, paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
    backgroundColor: fixedColors.destructive,
  },
});
