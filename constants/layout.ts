export const TWO_COLUMN_MIN_WIDTH = 768;
export const TABLET_MIN_SIDE = 600;
/** Below this width, a phone gets the most compact layouts. */
export const REGULAR_MIN_WIDTH = 360;
/** From this font scale up, rows of fields stack. */
export const LARGE_FONT_SCALE = 1.3;
export const TRANSITION_DURATION_MS = 260;
export const SCREEN_GUTTER = 16;
/** Space kept between a focused field and the keyboard: the keyboard bar plus the field's message. */
export const KEYBOARD_CLEARANCE = 104;
