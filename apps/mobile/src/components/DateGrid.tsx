import { listDates, type CalendarDate, type DateRange } from '@kilowage/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from './Layout';

/** Lays a pay period's dates out in one row, or in two when it is longer than a week. */
export function DateGrid({
  range,
  renderDate,
}: {
  range: DateRange;
  renderDate(date: CalendarDate): ReactElement;
}): ReactElement {
  const dates = listDates(range);
  const columnCount = Math.max(7, Math.ceil(dates.length / 2));
  const rows = [dates.slice(0, columnCount), dates.slice(columnCount)].filter(
    (row) => row.length > 0,
  );
  return (
    <View>
      {rows.map((rowDates) => (
        <Row key={rowDates[0]} align="flex-start" style={{ gap: 0 }}>
          {rowDates.map((date) => (
            <View key={date} style={{ width: `${100 / columnCount}%` }}>
              {renderDate(date)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}
