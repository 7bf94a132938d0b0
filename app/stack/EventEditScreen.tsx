export function EventEditScreen(): null {
  return null; // SKELETON
}
