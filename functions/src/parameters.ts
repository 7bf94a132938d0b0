import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender of all email, such as "Sitwell <hello@example.com>".',
});
export const INVITE_PAGE_URL = defineString('INVITE_PAGE_URL', {
  description: 'Public URL of the serveInvitePage function, without a query string.',
});
export const APP_STORE_URL = defineString('APP_STORE_URL', {
  description: 'App Store link on the invite page. Empty omits the link.',
  default: '',
});
export const PLAY_STORE_URL = defineString('PLAY_STORE_URL', {
  description: 'Google Play link on the invite page. Empty omits the link.',
  default: '',
});
export const SIGN_IN_CALLER_HOURLY_LIMIT = defineInt('SIGN_IN_CALLER_HOURLY_LIMIT', {
  description: 'Sign-in codes that one IP address can request per hour.',
  default: 30,
});
export const APPLE_AUTH_URL = defineString('APPLE_AUTH_URL', {
  description: 'Base URL of the Sign in with Apple REST API.',
  default: 'https://appleid.apple.com/auth',
});
export const APPLE_CLIENT_ID = defineString('APPLE_CLIENT_ID', {
  description: 'The iOS bundle identifier.',
});
export const APPLE_TEAM_ID = defineString('APPLE_TEAM_ID', {
  description: 'The Apple Developer team id.',
});
export const APPLE_KEY_ID = defineString('APPLE_KEY_ID', {
  description: 'The id of the Sign in with Apple key in APPLE_PRIVATE_KEY.',
});

export const SMTP_URL = defineSecret('SMTP_URL');
export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');
export const APPLE_PRIVATE_KEY = defineSecret('APPLE_PRIVATE_KEY');
