/** The long edge of a stored photo, in pixels. */
export const PHOTO_LONG_EDGE = 2000;
