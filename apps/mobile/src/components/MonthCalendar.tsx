import { addDays, getMonthRange, parseCalendarDate, type CalendarDate } from '@kilowage/core';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { useLocale } from '../locales/LocaleContext';
import { Column, Row } from './Layout';
import { Text } from './Text';

type DayRenderer = (date: CalendarDate) => ReactNode;

// The library memoizes its days, so the renderer reaches them through context.
const DayRendererContext = createContext<DayRenderer>(() => null);

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
} satisfies CalendarProps['theme'];

function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const renderDay = useContext(DayRendererContext);
  return <View style={{ alignSelf: 'stretch' }}>{date && renderDay(date.dateString)}</View>;
}

function EmptyHeader(): null {
  return null;
}

interface MonthCalendarProps {
  /** Any date of the month. */
  month: CalendarDate;
  /** Any date on the weekday that starts each row. */
  weekStart: CalendarDate;
  renderDay: DayRenderer;
}

export function MonthCalendar({ month, weekStart, renderDay }: MonthCalendarProps): ReactElement {
  const { formatDate } = useLocale();
  const { start } = getMonthRange(month);
  return (
    <Column gap="xs">
      <Row aria-hidden style={{ gap: 0, paddingTop: 6 }}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            flex
            isCompact
            variant="small"
            weight="semibold"
            tone="neutral"
            align="center"
          >
            {formatDate(addDays(weekStart, index), 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <DayRendererContext value={renderDay}>
        <Calendar
          key={start}
          initialDate={start}
          firstDay={parseCalendarDate(weekStart).day()}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </DayRendererContext>
    </Column>
  );
}
