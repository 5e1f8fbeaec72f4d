import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { CREDENTIALS } from '../support/fixtures';
import { enterText, pressControl, queryHeading } from '../support/interactions';
import { createOnboardedDevice, openTab, renderApp } from '../support/renderApp';

const WRITE_ERROR = /^Couldn't save on this phone/;
const READ_ERROR = "Couldn't open your records";

function failTokenStorage({ services }, methodName) {
  return jest
    .spyOn(services.tokenStorage, methodName)
    .mockRejectedValue(new Error('The keychain is unavailable'));
}

async function signIn() {
  await enterText('E-mail', CREDENTIALS.email);
  await enterText('Password', CREDENTIALS.password);
  await pressControl('Sign in');
}

function expectTakeHome(amount) {
  expect(screen.getByTestId('period-take-home')).toHaveTextContent(amount);
}

describe('a failed write', () => {
  test('keeps the Day Editor open with its input until a retry succeeds', async () => {
    const device = await createOnboardedDevice();
    await renderApp(device);
    await pressControl('Log day');
    await enterText('Regular hours', '7.5');
    const restoreStorage = device.failStatements(/INTO change_queue/);

    await pressControl('Save');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('7.5');

    restoreStorage();
    await pressControl('Save');
    expectTakeHome('$375.00');
  });

  test('keeps a sheet open with its input', async () => {
    const device = await createOnboardedDevice();
    await renderApp(device);
    await pressControl('Log day');
    await pressControl('Add extra');
    await enterText('Amount', '125');
    device.failStatements(/UPDATE accounts/);

    await pressControl('Add per diem');

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('125');
  });

  test('keeps a settings form open with its input', async () => {
    const device = await createOnboardedDevice();
    await renderApp(device);
    await openTab('Settings');
    await pressControl(/^Rates/);
    await enterText('Regular rate', '61.25');
    device.failStatements(/INTO entity_rows/);

    await pressControl('Save');

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Regular rate')).toHaveDisplayValue('61.25');
  });
});

describe('a failed read', () => {
  test('at startup offers Retry', async () => {
    const device = await createOnboardedDevice({ days: [{}] });
    const restoreStorage = device.failStatements(/SELECT/);
    await renderApp(device);
    expect(queryHeading(READ_ERROR)).toBeOnTheScreen();

    restoreStorage();
    await pressControl('Retry');
    expectTakeHome('$400.00');
  });

  test.each(['Dashboard', 'Log', 'History'])(
    'on %s offers Retry and no empty state',
    async (tabName) => {
      const device = await createOnboardedDevice({ days: [{}] });
      const restoreStorage = device.failStatements(/BETWEEN/);
      await renderApp(device);
      await openTab(tabName);
      expect(queryHeading(READ_ERROR)).toBeOnTheScreen();
      expect(screen.queryAllByText(/No shifts|No history|\$0\.00/)).toEqual([]);

      restoreStorage();
      await pressControl('Retry');
      expect(queryHeading(READ_ERROR)).not.toBeOnTheScreen();
      expect(screen.queryAllByText('$400.00')).not.toHaveLength(0);
    },
  );

  test('of the logged years does not present earlier years as an empty history', async () => {
    const device = await createOnboardedDevice({ days: [{ date: '2025-06-02' }] });
    await renderApp(device);
    const restoreStorage = device.failStatements(/FROM years/);
    await openTab('History');
    expect(queryHeading(READ_ERROR)).toBeOnTheScreen();

    restoreStorage();
    await pressControl('Retry');
    expect(screen.getByRole('button', { name: /2025/ })).toBeOnTheScreen();
  });
});

test('a restart after a render error keeps unsynced days and resumes sync', async () => {
  const renderError = new Error('DatePicker failed to render');
  const DatePicker = () => {
    throw renderError;
  };
  const device = await createOnboardedDevice({ DatePicker });
  device.api.isOffline = true;
  await renderApp(device);
  await pressControl('Log day');
  await pressControl('8 h');
  await pressControl('Save');
  await pressControl(/^Fri, Nov 20/);
  await pressControl(/^Fri, Nov 20/);
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  expect(console.error.mock.calls).toEqual([expect.arrayContaining([renderError])]);
  console.error.mockClear();

  device.api.isOffline = false;
  const pushCount = device.api.listRequests('POST /sync').length;
  await pressControl('Restart Kilowage');

  expectTakeHome('$400.00');
  expect(device.api.listRequests('POST /sync')).toHaveLength(pushCount + 1);
});

describe('a secure-store failure', () => {
  test('at startup explains itself on Sign in and keeps the days', async () => {
    const device = await createOnboardedDevice({ days: [{}] });
    failTokenStorage(device, 'readTokens');
    await renderApp(device);
    expect(screen.getByText(/couldn't read your saved sign-in/)).toBeOnTheScreen();

    await signIn();
    expectTakeHome('$400.00');
  });

  test('at sign-in is shown and keeps the credentials', async () => {
    const device = createTestServices();
    device.api.createUser();
    failTokenStorage(device, 'writeTokens');
    await renderApp(device);

    await signIn();

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  test('at sign-out is shown in the dialog until a retry succeeds', async () => {
    const device = await createOnboardedDevice();
    const clearTokens = failTokenStorage(device, 'clearTokens');
    await renderApp(device);
    await openTab('Settings');
    await pressControl('Sign out');

    await pressControl('Sign out');
    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();

    clearTokens.mockRestore();
    await pressControl('Sign out');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
