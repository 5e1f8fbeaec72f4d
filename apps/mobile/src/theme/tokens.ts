export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { tag: 8, control: 12, field: 16, card: 22, sheet: 28, round: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 68;
const MAX_CONTENT_WIDTH = 560;
export const MOTION_DURATION_MS = 220;

/** Centers content and limits its width on tablets. */
export const contentWidthStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;
