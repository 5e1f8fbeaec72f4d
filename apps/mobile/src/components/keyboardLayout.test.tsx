import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { describePlatform } from '../../test/support/platformTests';
import { InputBox } from './InputBox';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

jest.useFakeTimers();

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function renderWithInsets(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function renderSheet() {
  renderWithInsets(
    <Sheet title="Add extra" onClose={jest.fn()}>
      <InputBox label="Amount" variant="number" value="" />
    </Sheet>,
  );
}

test('a screen clears the system bars, and its footer drops the inset above the keyboard', () => {
  renderWithInsets(<Screen footer={<Text>Save</Text>} />);

  const stickyView = screen.UNSAFE_root.find(({ props }) => props.offset);
  expect(screen.root).toHaveStyle({ paddingTop: INSETS.top });
  expect(stickyView.find(({ type, props }) => type === 'View' && props.style)).toHaveStyle({
    paddingBottom: INSETS.bottom,
  });
  expect(stickyView.props.offset).toEqual({ opened: INSETS.bottom });
});

test('a sheet is drawn edge to edge, and drops the inset above the keyboard', () => {
  renderSheet();

  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
  });
  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.keyboardVerticalOffset).toBe(
    -INSETS.bottom,
  );
});

test('a number field opens the decimal pad with a Done key', () => {
  renderSheet();

  expect(screen.getByLabelText('Amount').props).toMatchObject({
    inputMode: 'decimal',
    enterKeyHint: 'done',
    inputAccessoryViewButtonLabel: 'Done',
  });
});

describePlatform('ios', () => {
  test('a sheet centers the focused input when the keyboard shrinks it', () => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(16, 300, 288, 50),
    });
    renderSheet();
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 150 } } });

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 250 });
  });
});
