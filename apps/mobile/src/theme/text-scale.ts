/** The phone's text size setting enlarges no text beyond this size, at which a long word still fits 320 dp. */
export const MAX_SCALED_FONT_SIZE = 42;
