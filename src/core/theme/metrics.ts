/** All values are in dp. */
export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };
export const RADIUS = { segment: 11, tile: 12, control: 14, button: 18, group: 20, card: 24, pill: 999 };
export const SIZE = { touchTarget: 44, button: 52, row: 56, dialog: 420, column: 640 };

export const MOTION_DURATION_MS = 200;
