/** The phone's text size setting enlarges no text beyond this size, at which a long word still fits 320 dp. */
export const MAX_SCALED_FONT_SIZE = 42;

/** For a title between the buttons of a header, which never scrolls away. */
export const MAX_HEADER_FONT_SCALE = 1.3;
