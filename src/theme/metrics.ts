export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { chip: 8, control: 14, card: 16, sheet: 26, pill: 999 } as const;
export const SCREEN_MARGIN = SPACING.xl;
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;
export const MOTION_DURATION_MS = { short: 150, long: 250 } as const;
