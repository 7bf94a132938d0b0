export function GuestEditScreen(): null {
  return null; // SKELETON
}
