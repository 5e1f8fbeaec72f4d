import { describe, expect, test } from 'vitest';
import { darkTheme, fixedColors, lightTheme, type Theme } from './palette';

const MIN_CONTRAST_RATIO = 4.5;

/** `layers` are `#RRGGBB` or `#RRGGBBAA` colors, from the opaque bottom layer to the top. */
type TextUsage = [name: string, textColor: string, layers: string[]];

function compositeLayers(layers: string[]) {
  return layers.reduce(
    (backdrop, color) => {
      const channels = color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16) / 255);
      const alpha = channels[3] ?? 1;
      return backdrop.map((value, index) => channels[index]! * alpha + value * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** Relative luminance, as defined by WCAG 2. */
function calculateLuminance(layers: string[]) {
  const [red, green, blue] = compositeLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrastRatio(textColor: string, layers: string[]) {
  const luminances = [calculateLuminance([...layers, textColor]), calculateLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextUsages(theme: Theme): TextUsage[] {
  const { background, surface, sheet, track, text, tones } = theme;
  const { neutral, accent, danger, goal } = tones;
  const baseUsages = Object.entries({ background, surface, sheet }).flatMap(
    ([baseName, base]): TextUsage[] => [
      [`text on a track on ${baseName}`, text, [base, track]],
      [`neutral on a track on ${baseName}`, neutral.text, [base, track]],
      ...Object.entries(tones).flatMap(([tone, colors]): TextUsage[] => [
        [`${tone} on ${baseName}`, colors.text, [base]],
        [`${tone} button or tag on ${baseName}`, colors.text, [base, colors.tint]],
      ]),
    ],
  );
  const cardUsages = Object.entries(tones).flatMap(([tone, colors]) =>
    colors.gradient.flatMap((stop): TextUsage[] => [
      [`text on the ${tone} card`, text, [surface, stop]],
      [`title on the ${tone} card`, colors.text, [surface, stop]],
      [`caption on the ${tone} card`, neutral.text, [surface, stop]],
      [`link on the ${tone} card`, accent.text, [surface, stop]],
      [`error on the ${tone} card`, danger.text, [surface, stop]],
      [`button on the ${tone} card`, colors.text, [surface, stop, theme.translucentSurface]],
    ]),
  );
  return [
    ...baseUsages,
    ...cardUsages,
    ['selected segment', text, [theme.raisedSurface]],
    ['today in the highlighted period', neutral.text, [surface, goal.tint, accent.tint]],
    ['sign-in tagline', neutral.text, [background, fixedColors.backdropGradient[0]]],
    ['selected tab above text', goal.text, [text, theme.translucentSurface]],
    ['tab above text', neutral.text, [text, theme.translucentSurface]],
    ['toast action', fixedColors.toastAction, [fixedColors.toast]],
    ...[...fixedColors.primaryGradient, fixedColors.destructive, fixedColors.toast].map(
      (fill): TextUsage => [`label on ${fill}`, fixedColors.onFill, [fill]],
    ),
  ];
}

describe('text contrast', () => {
  test('matches the WCAG reference ratios', () => {
    expect(calculateContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
    expect(calculateContrastRatio('#FFFFFF', ['#FFFFFF', '#00000089'])).toBeCloseTo(4.54);
  });

  test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
  ])('reaches 4.5:1 on every composited background of the %s theme', (_name, theme) => {
    const failures = listTextUsages(theme).flatMap(([name, textColor, layers]) => {
      const ratio = calculateContrastRatio(textColor, layers);
      return ratio >= MIN_CONTRAST_RATIO ? [] : [`${name}: ${ratio.toFixed(2)}`];
    });
    expect(failures).toEqual([]);
  });
});
