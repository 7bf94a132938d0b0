export function SettingsScreen(): null {
  return null; // SKELETON
}
