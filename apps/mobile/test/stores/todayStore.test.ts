import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTodayStore } from '../../src/stores/todayStore';
import { createTestServices } from '../support/createTestServices';
import { createTestClock } from '../support/testClock';

const HOUR_MS = 3_600_000;

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['America/Chicago', '2026-12-31', '2027-01-01', 24],
  ['America/Chicago', '2026-03-08', '2026-03-09', 23],
  ['Pacific/Auckland', '2026-04-05', '2026-04-06', 25],
])('in %s on %s', (timeZone, date, nextDate, hourCount) => {
  function startTracking() {
    vi.stubEnv('TZ', timeZone);
    const clock = createTestClock(new Date(`${date}T00:00:00`).getTime());
    const device = createTestServices({ clock });
    const { getState } = createTodayStore(device.services);
    return { ...device, clock, getState, stopTracking: getState().trackToday() };
  }

  test('today changes exactly at local midnight', () => {
    const { clock, getState } = startTracking();
    clock.advanceTime(hourCount * HOUR_MS - 1);
    expect(getState().today).toBe(date);
    clock.advanceTime(1);
    expect(getState().today).toBe(nextDate);
  });

  test('today changes on foreground after a suspension', () => {
    const { clock, getState, enterForeground } = startTracking();
    clock.setTime(clock.getTime() + 30 * HOUR_MS);
    enterForeground();
    expect(getState().today).toBe(nextDate);
  });

  test('unsubscribing leaves no timer or listener', () => {
    const { clock, enterForeground, stopTracking, countListeners } = startTracking();
    enterForeground();
    stopTracking();
    expect([clock.listTimerDelays(), countListeners()]).toEqual([[], 0]);
  });
});
