import { TODAY } from './fixtures';

/** A clock that moves only when told to. It starts at local noon on `TODAY` by default. */
export function createTestClock(initialTimeMs = new Date(`${TODAY}T12:00:00`).getTime()) {
  let timeMs = initialTimeMs;
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();
  const listTimers = () => [...timers].sort((left, right) => left.dueTimeMs - right.dueTimeMs);

  return {
    getTime: () => timeMs,

    startTimer(callback: () => void, delayMs: number) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Changes the time without running a timer, as while the app is suspended. */
    setTime(newTimeMs: number) {
      for (const timer of timers) timer.dueTimeMs += newTimeMs - timeMs;
      timeMs = newTimeMs;
    },

    /** Runs each timer that becomes due, in order. */
    advanceTime(durationMs: number) {
      const endTimeMs = timeMs + durationMs;
      for (let [timer] = listTimers(); timer?.dueTimeMs <= endTimeMs; [timer] = listTimers()) {
        timers.delete(timer);
        timeMs = timer.dueTimeMs;
        timer.callback();
      }
      timeMs = endTimeMs;
    },

    listTimerDelays: () => listTimers().map(({ dueTimeMs }) => dueTimeMs - timeMs),
  };
}
