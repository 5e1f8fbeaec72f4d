import { toCalendarDate, type CalendarDate } from '@kilowage/core';
import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformServices, Unsubscribe } from '../services/platform/types';

export interface TodayState {
  today: CalendarDate;
  /** Updates `today` at midnight and on foreground, until unsubscribed. */
  trackToday(): Unsubscribe;
}

/** Bounds how long a change of clock or time zone goes unnoticed. */
const MAX_CHECK_INTERVAL_MS = 60_000;

export function createTodayStore({
  clock,
  lifecycle,
}: Pick<PlatformServices, 'clock' | 'lifecycle'>): StoreApi<TodayState> {
  return createStore<TodayState>((set) => ({
    today: toCalendarDate(clock.getTime()),

    trackToday() {
      let cancelTimer: Unsubscribe | undefined;
      function updateToday(): void {
        const now = dayjs(clock.getTime());
        set({ today: toCalendarDate(now) });
        const delayUntilMidnightMs = now.endOf('day').diff(now) + 1;
        cancelTimer?.();
        cancelTimer = clock.startTimer(
          updateToday,
          Math.min(Math.abs(delayUntilMidnightMs), MAX_CHECK_INTERVAL_MS),
        );
      }
      updateToday();
      const unsubscribe = lifecycle.subscribeToForeground(updateToday);
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  }));
}
