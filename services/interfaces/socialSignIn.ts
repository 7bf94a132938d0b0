export type SignInProvider = 'google' | 'apple';

export interface ProviderCredential {
  provider: SignInProvider;
  idToken: string;
  /** The unhashed value of the nonce in an Apple `idToken`. */
  rawNonce?: string;
  /** Apple supplies the name outside `idToken`, and only on the first authorization. */
  displayName?: string;
  /** Lets the server revoke the user's Apple tokens. */
  authorizationCode?: string;
}

export interface SocialSignInService {
  /** The providers that this device supports. */
  providers: readonly SignInProvider[];
  /** Opens the provider's sign-in UI. Resolves to null when the user cancels. */
  requestCredential(provider: SignInProvider): Promise<ProviderCredential | null>;
  /** Ends the Google session that the native SDK keeps on the device. */
  clearSession(): Promise<void>;
}
