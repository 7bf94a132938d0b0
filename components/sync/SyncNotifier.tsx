export function SyncNotifier(): null {
  return null; // SKELETON
}
