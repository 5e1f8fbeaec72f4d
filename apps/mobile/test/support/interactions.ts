import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 10;
const FLUSH_STEP_MS = 50;

/** Runs storage, requests and transitions to their end on fake timers, whatever the CPU load. */
export async function flushUpdates() {
  // React commits at the end of each `act`, and a commit's effects can start more work.
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

export async function runAndFlush(action: () => unknown) {
  await act(async () => void action());
  await flushUpdates();
}

export async function emitEvent(...parameters: Parameters<typeof fireEvent>) {
  fireEvent(...parameters);
  await flushUpdates();
}

/** Presses the last match, which is the one in the topmost overlay. */
export function pressControl(name: string | RegExp, role = 'button') {
  return emitEvent(screen.getAllByRole(role, { name }).at(-1), 'press');
}

export function enterText(label: string, text: string) {
  return emitEvent(screen.getByLabelText(label), 'changeText', text);
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}
