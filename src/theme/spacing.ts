export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, sheet: 28, round: 999 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 48;
