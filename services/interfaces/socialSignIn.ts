export interface SocialSignInService {}
