export function EventGuestsScreen(): null {
  return null; // SKELETON
}
