/** On phones the font is built into the app under this name. */
export const FONT_FAMILY = 'PublicSans-Regular';
