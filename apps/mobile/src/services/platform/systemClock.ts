import type { Clock, Unsubscribe } from './types';

function startTimer(callback: () => void, delayMs: number): Unsubscribe {
  const timerId = setTimeout(callback, delayMs);
  return () => clearTimeout(timerId);
}

export const systemClock: Clock = { getTime: () => Date.now(), startTimer };
