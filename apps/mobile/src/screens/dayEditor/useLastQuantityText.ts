import type { CalendarDate, ExtraType } from '@kilowage/core';
import { useRecordStore } from '../../hooks/storeContexts';
import { formatQuantityInput, getExtraQuantity } from './extraForm';
import { usePreviousDay } from './usePreviousDay';

/** Looks up the last amount entered for a type. A new phone takes it from the previous logged day. */
export function useLastQuantityText(date: CalendarDate): (type: ExtraType) => string {
  const lastQuantities = useRecordStore(({ preferences }) => preferences.lastExtraQuantities);
  const previousDay = usePreviousDay(date);
  return (type) => {
    const previousExtra = previousDay?.extras.find((extra) => extra.type === type);
    return formatQuantityInput(
      type,
      lastQuantities?.[type] ?? (previousExtra ? getExtraQuantity(previousExtra) : ''),
    );
  };
}
