import type { DayLog } from '@kilowage/core';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { NativeDatePicker } from '../../src/components/NativeDatePicker';
import type { createTestServices, TestServicesOptions } from './createTestServices';
import { flushUpdates, pressControl } from './interactions';
import { createSignedInClient } from './testClient';

type TestDevice = ReturnType<typeof createTestServices>;

/** A device with a stored session, a profile and `days`, on which the app is not running. */
export async function createOnboardedDevice({
  days = [],
  ...options
}: TestServicesOptions & { days?: Partial<DayLog>[] } = {}): Promise<TestDevice> {
  const client = await createSignedInClient({ DatePicker: NativeDatePicker, ...options });
  await client.completeOnboarding();
  for (const day of days) await client.saveDay(day);
  await client.syncNow();
  client.getSession().closeAccount();
  return client;
}

export async function renderApp({ services }: TestDevice) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await flushUpdates();
}

export function openTab(name: string) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}
