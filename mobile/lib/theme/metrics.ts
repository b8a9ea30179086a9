export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ACCENT_WIDTH = 4;

/** Caps text scaling in bars of fixed position, where larger text would leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
