import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, Platform, RefreshControl, StatusBar } from 'react-native';
import { emitEvent, pressControl, queryHeading, runAndFlush } from '../support/interactions';
import { createOnboardedDevice, openTab, renderApp } from '../support/renderApp';
import { createSignedInClient } from '../support/testClient';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen');

async function openAppearanceScreen() {
  await renderApp(await createOnboardedDevice());
  await openTab('Settings');
  await pressControl(/^Appearance/);
}

test('the splash screen stays until the stored session is read', async () => {
  const device = await createOnboardedDevice();
  let resolveTokens;
  device.services.tokenStorage.readTokens = () =>
    new Promise((resolve) => (resolveTokens = resolve));
  hideSplashScreen.mockClear();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);

  await renderApp(device);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await runAndFlush(() => resolveTokens(null));
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a manual theme reaches the system bars and native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openAppearanceScreen();

  await pressControl('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');

  await pressControl('Automatic', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('the tab bar is translucent only where it is blurred', async () => {
  await renderApp(await createOnboardedDevice());

  const surface = screen.UNSAFE_getByProps({ role: 'tablist' }).parent;

  expect(surface).toHaveStyle({
    backgroundColor: Platform.select({ ios: '#FFFFFFD9', android: '#FFFFFF' }),
  });
});

test('the haptics switch turns feedback off', async () => {
  await openAppearanceScreen();
  selectionAsync.mockClear();

  await pressControl('Haptics', 'switch');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();

  await pressControl('Back');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['Dashboard', 'Log', 'History'])('pull-to-refresh on %s syncs', async (tabName) => {
  const device = await createOnboardedDevice();
  await renderApp(device);
  await openTab(tabName);
  const otherClient = await createSignedInClient({ api: device.api });
  await otherClient.saveDay();
  await otherClient.syncNow();
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  expect(screen.queryAllByText('$400.00')).toHaveLength(0);

  await emitEvent(refreshControl, 'refresh');

  expect(screen.queryAllByText('$400.00')).not.toHaveLength(0);
  expect(refreshControl.props.refreshing).toBe(false);
});

test('today and the current period update on foreground', async () => {
  const device = await createOnboardedDevice({ days: [{}] });
  await renderApp(device);

  device.api.clock.setTime(new Date('2026-11-24T06:00').getTime());
  await runAndFlush(device.enterForeground);
  expect(screen.getByText('Nov 23 – 29')).toBeOnTheScreen();
  expect(queryHeading('No shifts this period')).toBeOnTheScreen();

  await pressControl('Log day');
  expect(screen.getByText('Today, Tue Nov 24')).toBeOnTheScreen();
});

test("a Log row's accessibility action deletes its day", async () => {
  await renderApp(await createOnboardedDevice({ days: [{}] }));
  await openTab('Log');
  const row = screen.getByTestId('day-row');
  const { name: actionName } = row.props.accessibilityActions.find(
    ({ label }) => label === 'Delete',
  );

  await emitEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await pressControl('Delete');

  expect(screen.queryByTestId('day-row')).not.toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Deleted Thu, Nov 19',
  );
});

test('a screen reader announces the offline banner', async () => {
  const device = await createOnboardedDevice();
  await renderApp(device);

  await runAndFlush(() => device.setConnected(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Offline – changes saved on this phone',
  );
});
