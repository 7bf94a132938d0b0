export function GuestsScreen(): null {
  return null; // SKELETON
}
