import { startCase } from 'es-toolkit';
import { Platform } from 'react-native';

import type { SocialSignInService } from '@/services/interfaces/socialSignIn';

import { readFakeSetting } from './fakeSettings';

/** Returns credentials whose `idToken` is unsigned JSON, which only the Auth emulator accepts. */
export function createFakeSocialSignIn(): SocialSignInService {
  return {
    providers: Platform.OS === 'ios' ? ['google', 'apple'] : ['google'],
    async requestCredential(provider) {
      const outcome = await readFakeSetting('providerOutcome');
      if (outcome === 'cancelled') return null;
      if (outcome === 'failed') throw new Error('fake.providerOutcome is "failed"');
      const email = await readFakeSetting('providerEmail');
      const claims = {
        sub: email,
        email,
        email_verified: true,
        name: startCase(email.replace(/@.*/, '')),
      };
      return { provider, idToken: JSON.stringify(claims), authorizationCode: 'fake-code' };
    },
    async clearSession() {},
  };
}
