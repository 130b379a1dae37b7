export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 48 } as const;
export const RADII = { md: 8, lg: 16, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ADD_BUTTON_SIZE = 60;
