export const PAGE_MARGIN = 16;
export const CARD_RADIUS = 12;
export const PILL_RADIUS = 999;
export const TAB_BAR_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const MAX_READING_WIDTH = 680;
export const MAX_PLAYER_WIDTH = 560;
export const MAX_PAGE_WIDTH = 1200;
/** From this window width, a list sits beside its item. */
export const MIN_WIDE_LAYOUT_WIDTH = 800;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.65;
