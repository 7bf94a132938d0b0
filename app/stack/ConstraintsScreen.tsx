export function ConstraintsScreen(): null {
  return null; // SKELETON
}
