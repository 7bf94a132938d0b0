export function EnterNameScreen(): null {
  return null; // SKELETON
}
