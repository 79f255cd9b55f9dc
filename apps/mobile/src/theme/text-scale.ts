/** The phone's text size setting enlarges no text beyond this size, at which a long word still fits 320 dp. */
export const MAX_SCALED_FONT_SIZE = 42;

/** For text in a header or footer, which never scrolls away and takes its height from the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
