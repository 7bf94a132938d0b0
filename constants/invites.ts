export const INVITE_LIFETIME_DAYS = 14;

/** Hexadecimal digits, for 128 random bits. */
export const INVITE_TOKEN_LENGTH = 32;

/** Opens the app. The scheme is `expo.scheme` in app.json. */
export const APP_INVITE_URL = 'sitwell://invite';
