import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import {
  emitEvent,
  enterText,
  pressControl,
  queryHeading,
  runAndFlush,
} from '../support/interactions';
import { describePlatform } from '../support/platformTests';
import { createOnboardedDevice, openTab, renderApp } from '../support/renderApp';
import { createSignedInClient } from '../support/testClient';

const DISCARD_TITLE = 'Discard changes?';

async function openChangedForm(options) {
  await renderApp(await createOnboardedDevice(options));
  await pressControl('Log day');
  await enterText('Regular hours', '9');
}

async function openChangedSheet() {
  await openChangedForm();
  await pressControl('Add extra');
  await enterText('Amount', '125');
}

function countWindows() {
  return {
    modalCount: screen.UNSAFE_queryAllByType(Modal).length,
    overlayCount: screen.UNSAFE_queryAllByType(FullWindowOverlay).length,
  };
}

test('a screen that is removed under its dialog leaves no window open', async () => {
  const device = await createOnboardedDevice({ days: [{}] });
  await renderApp(device);
  await pressControl(/^Thu, Nov 19/);
  await pressControl('Delete');
  expect(queryHeading('Delete Thu, Nov 19?')).toBeOnTheScreen();

  device.api.revokeAllSessions();
  device.api.expireAccessTokens();
  await runAndFlush(device.enterForeground);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(countWindows()).toEqual({ modalCount: 0, overlayCount: 0 });
});

describePlatform('android', () => {
  /** Android sends the back button to the topmost modal, and otherwise to `BackHandler`. */
  function pressBackButton() {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    return runAndFlush(
      modal?.props.onRequestClose ?? (() => DeviceEventEmitter.emit('hardwareBackPress')),
    );
  }

  test('back asks before it leaves a changed form, and cancels the question', async () => {
    await openChangedForm();

    await pressBackButton();
    expect(queryHeading(DISCARD_TITLE)).toBeOnTheScreen();

    await pressBackButton();
    expect(queryHeading(DISCARD_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('9');

    await pressBackButton();
    await pressControl('Discard');
    expect(queryHeading('No shifts this period')).toBeOnTheScreen();
  });

  test('back asks before it closes a changed sheet, and keeps the form below', async () => {
    await openChangedSheet();

    await pressBackButton();
    await pressControl('Discard');

    expect(countWindows().modalCount).toBe(0);
    expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('9');
  });

  test('back returns to the previous onboarding step, and exits from the first', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const client = await createSignedInClient();
    client.getSession().closeAccount();
    await renderApp(client);
    await pressControl('Next');

    await pressBackButton();
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();

    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  async function swipeBack() {
    const { props } = screen.UNSAFE_root.findAll(
      ({ props }) => props.enabled && props.onHandlerStateChange,
    ).at(-1);
    for (const state of [State.ACTIVE, State.END]) {
      await runAndFlush(() =>
        props.onHandlerStateChange({ nativeEvent: { state, translationX: 700, velocityX: 900 } }),
      );
    }
  }

  test('the back swipe asks before it leaves a changed form', async () => {
    await openChangedForm();

    await swipeBack();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('9');

    await swipeBack();
    await pressControl('Discard');
    expect(queryHeading('No shifts this period')).toBeOnTheScreen();
  });

  test('the discard prompt over a sheet closes the keyboard and is not a second modal', async () => {
    await openChangedSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await emitEvent(queryHeading('Add extra'), 'accessibilityEscape');
    expect(countWindows()).toEqual({ modalCount: 1, overlayCount: 1 });
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);

    await pressControl('Discard');
    expect(countWindows()).toEqual({ modalCount: 0, overlayCount: 0 });
  });

  test('the date picker over the period sheet is not a second modal', async () => {
    await renderApp(await createOnboardedDevice());
    await openTab('Log');
    await pressControl(/^Nov 16/);

    await pressControl('Go to a date…');
    expect(countWindows()).toEqual({ modalCount: 1, overlayCount: 1 });

    await pressControl('Done');
    expect(countWindows()).toEqual({ modalCount: 0, overlayCount: 0 });
  });

  test('the discard prompt that follows the date picker is not a modal', async () => {
    await openChangedForm({ days: [{ date: '2026-11-17' }] });
    await pressControl(/^Today/);
    await emitEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: new Date('2026-11-17T12:00').getTime() },
    });

    await pressControl('Done');

    expect(queryHeading(DISCARD_TITLE)).toBeOnTheScreen();
    expect(countWindows()).toEqual({ modalCount: 0, overlayCount: 1 });
  });
});
