export function DeleteAccountScreen(): null {
  return null; // SKELETON
}
