import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { describePlatform } from '../../test/support/platformTests';
import { Figure } from './Figure';
import { InputBox } from './InputBox';
import { Text } from './Text';

const FONT_SCALE = 2;

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: FONT_SCALE } }));

test('the line height of compact text grows no more than its font size', () => {
  render(
    <Text isCompact variant="label">
      Log
    </Text>,
  );

  const { style, maxFontSizeMultiplier } = screen.getByText('Log').props;
  const nativeScale = Platform.select({ ios: maxFontSizeMultiplier, android: FONT_SCALE });
  expect(StyleSheet.flatten(style).lineHeight * nativeScale).toBeCloseTo(20 * 1.2);
});

test('a multiline input grows with the text', () => {
  render(<InputBox multiline label="Note" value="" />);

  expect(screen.getByLabelText('Note')).toHaveStyle({ height: 50 * FONT_SCALE });
});

describePlatform('android', () => {
  test("a figure's unit does not shorten its line", () => {
    render(<Figure value="40" unit="h" />);

    expect(screen.getByText('h')).toHaveStyle({ lineHeight: 29 * FONT_SCALE });
  });
});
