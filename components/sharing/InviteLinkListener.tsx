export function InviteLinkListener(): null {
  return null; // SKELETON
}
