const TONE_COLORS = {
  accent: { fill: '#007AFF', light: '#0058C7', dark: '#6CB4FF' },
  warning: { fill: '#FF9500', light: '#9A4F00', dark: '#FFB84D' },
  ot2: { fill: '#F43F7A', light: '#B8154F', dark: '#FF85AD' },
  success: { fill: '#30C85A', light: '#116B31', dark: '#5EE083' },
  extras: { fill: '#8B5CF6', light: '#6633CC', dark: '#BDA2FF' },
  goal: { fill: '#6366F1', light: '#4740D4', dark: '#A9A6FF' },
  danger: { fill: '#FF3B30', light: '#C21E14', dark: '#FF8F88' },
  neutral: { fill: '#8E8E93', light: '#5C5C64', dark: '#B0B0B7' },
};

/** Every `HourKind` is also a tone. */
export type Tone = keyof typeof TONE_COLORS | 'reg' | 'ot1';

export interface ToneColors {
  fill: string;
  text: string;
  tint: string;
  border: string;
  gradient: readonly [string, string];
  shadow: string;
}

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  /** The background of a sheet, on which cards stay distinct. */
  sheet: string;
  /** A surface that lies on a track, such as the selected segment. */
  raisedSurface: string;
  translucentSurface: string;
  text: string;
  border: string;
  track: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

/** Colors that are the same in both themes. */
export const fixedColors = {
  primary: '#0A6CF0',
  primaryGradient: ['#0A6CF0', '#4F46E5'],
  primaryShadow: '0 6px 16px #4F46E547',
  destructive: '#D92C21',
  onFill: '#FFFFFF',
  switchOn: '#22A447',
  toast: '#3A3A40',
  toastShadow: '0 6px 20px #00000059',
  toastAction: '#8CC4FF',
  logoGradient: ['#0A84FF', '#5B4BE8'],
  logoBolt: '#FFD43B',
  backdropGradient: ['#6366F133', '#6366F100'],
} as const;

function addOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

function createTones(scheme: 'light' | 'dark'): Record<Tone, ToneColors> {
  const definitions = { ...TONE_COLORS, reg: TONE_COLORS.accent, ot1: TONE_COLORS.warning };
  const entries = Object.entries(definitions).map(
    ([tone, { fill, ...text }]): [string, ToneColors] => [
      tone,
      {
        fill,
        text: text[scheme],
        tint: addOpacity(fill, scheme === 'dark' ? 0.2 : 0.15),
        border: addOpacity(fill, 0.3),
        gradient: [addOpacity(fill, scheme === 'dark' ? 0.25 : 0.21), addOpacity(fill, 0.07)],
        shadow: `0 4px 14px ${addOpacity(fill, 0.13)}`,
      },
    ],
  );
  return Object.fromEntries(entries) as Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  background: '#F6F6FA',
  surface: '#FFFFFF',
  sheet: '#F6F6FA',
  raisedSurface: '#FFFFFF',
  translucentSurface: '#FFFFFFD9',
  text: '#1C1C1E',
  border: '#0000001A',
  track: '#78788021',
  backdrop: '#00000080',
  shadow: '0 1px 4px #0000001F',
  tones: createTones('light'),
};

export const darkTheme: Theme = {
  isDark: true,
  background: '#000000',
  surface: '#1C1C1E',
  sheet: '#242427',
  raisedSurface: '#5A5A60',
  translucentSurface: '#1C1C1ED9',
  text: '#FFFFFF',
  border: '#FFFFFF1F',
  track: '#78788047',
  backdrop: '#000000B3',
  shadow: '0 1px 4px #00000066',
  tones: createTones('dark'),
};
