export const SCREEN_PADDING = 16;
export const GAP = 8;
export const CARD_RADIUS = 8;
export const BUTTON_RADIUS = 10;
export const TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;
export const ADD_BUTTON_SIZE = 64;
export const MAX_CONTENT_WIDTH = 720;
