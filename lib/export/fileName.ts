/** At four UTF-8 bytes each, the name and a title fit within the 255-byte file name limit. */
const MAX_EVENT_NAME_CODE_POINTS = 50;

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&'’,()+!_-]+/gu;

/** Returns "Spring Dinner - Place cards", without characters that file systems or URIs reserve. */
export function buildFileBaseName(eventName: string, documentTitle: string): string {
  const safeName = Array.from(eventName.replace(UNSAFE_CHARACTERS, ' ').trim())
    .slice(0, MAX_EVENT_NAME_CODE_POINTS)
    .join('')
    .trim();
  return safeName ? `${safeName} - ${documentTitle}` : documentTitle;
}
