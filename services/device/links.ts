import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Share } from 'react-native';

import type { LinkService } from '@/services/interfaces/links';

export function createLinkService(): LinkService {
  // The system returns the launch URL for the whole process, so it is reported only once.
  let isLaunchUrlReported = false;
  return {
    subscribeToLinks(listener) {
      let isSubscribed = true;
      getInitialURL().then(
        (url) => {
          if (!url || !isSubscribed || isLaunchUrlReported) return;
          isLaunchUrlReported = true;
          listener(url);
        },
        (error: unknown) => console.warn('Reading the launch URL failed', error),
      );
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    readClipboardText: () => getStringAsync(),
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard rejected the text');
    },
    async shareText(text) {
      // Android ignores the `url` field, so links are part of `message`.
      await Share.share({ message: text });
    },
  };
}
