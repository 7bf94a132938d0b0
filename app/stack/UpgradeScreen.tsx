export function UpgradeScreen(): null {
  return null; // SKELETON
}
