import type { MenuItem } from '@/components/ui/MenuSheet';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

/** Returns the menu items that copy and share an invite's `url`. */
export function useInviteLinkItems(eventName: string, url: string): MenuItem[] {
  const { links } = useServices();
  const showToast = useToast();

  function copyLink(): void {
    links.copyText(url).then(
      () => showToast('Link copied.'),
      () => showToast('We couldn’t copy the link. Try sharing it instead.', { tone: 'error' }),
    );
  }

  function shareLink(): void {
    links.shareText(`Join the seating plan for ${eventName} on Sitwell: ${url}`).catch(() => {
      showToast('We couldn’t share the link. Try copying it instead.', { tone: 'error' });
    });
  }

  return [
    { title: 'Copy link', icon: 'link', onPress: copyLink },
    { title: 'Share link', icon: 'share', onPress: shareLink },
  ];
}
