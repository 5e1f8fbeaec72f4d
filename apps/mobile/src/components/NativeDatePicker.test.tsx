import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import {
  emitEvent,
  flushUpdates,
  pressControl,
  runAndFlush,
} from '../../test/support/interactions';
import { describePlatform } from '../../test/support/platformTests';
import { NativeDatePicker } from './NativeDatePicker';

jest.useFakeTimers();

const LATE_EVENING_TIMESTAMP = new Date('2026-03-09T23:30').getTime();

function createProps() {
  const dates = { value: '2026-11-19', minDate: '2000-01-01', maxDate: '2099-12-31' };
  return { ...dates, title: 'Choose a date', onSelect: jest.fn(), onCancel: jest.fn() };
}

async function renderPicker() {
  const props = createProps();
  render(<NativeDatePicker {...props} />);
  await flushUpdates();
  return props;
}

describePlatform('android', () => {
  const { open, dismiss } = NativeModules.RNCDatePicker;

  beforeEach(() => {
    open.mockReset().mockReturnValue(new Promise(() => {}));
    dismiss.mockReset().mockResolvedValue(true);
  });

  test('opens one dialog and reports the local date to the latest callback', async () => {
    let resolveDialog;
    open.mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
    await renderPicker();
    const latestProps = createProps();
    screen.rerender(<NativeDatePicker {...latestProps} />);

    await runAndFlush(() =>
      resolveDialog({ action: 'dateSetAction', timestamp: LATE_EVENING_TIMESTAMP }),
    );

    expect(open).toHaveBeenCalledTimes(1);
    expect(latestProps.onSelect.mock.calls).toEqual([['2026-03-09']]);
  });

  test.each([
    ['is dismissed', async () => ({ action: 'dismissedAction' })],
    ['cannot open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('cancels when the dialog %s', async (_description, openDialog) => {
    open.mockImplementation(openDialog);

    const { onSelect, onCancel } = await renderPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });

  test('closes the dialog on unmount', async () => {
    await renderPicker();

    screen.unmount();

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  const getPicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

  test('shows an inline calendar that is no wider than its sheet', async () => {
    await renderPicker();

    expect(getPicker()).toHaveProp('displayIOS', 'inline');
    expect(getPicker()).toHaveStyle({ maxWidth: '100%' });
  });

  test('reports the local date only on Done', async () => {
    const { onSelect } = await renderPicker();

    await emitEvent(getPicker(), 'change', { nativeEvent: { timestamp: LATE_EVENING_TIMESTAMP } });
    expect(onSelect).not.toHaveBeenCalled();

    await pressControl('Done');
    expect(onSelect.mock.calls).toEqual([['2026-03-09']]);
  });
});
