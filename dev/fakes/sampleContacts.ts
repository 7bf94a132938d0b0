import type { AddressBookContact } from '@/types/contacts';

const GIVEN_NAMES =
  'Ann Bo Celia Dev Élodie Farid Greta Hugo Inés Jonas Keziah Lucan Maeve Noor Orla Piers Quentin'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Lind Marsh Okafor Ruiz Santi Thorsby Underhay Voskuil Whitlow Abara Brannock Castell Denholm'.split(
    ' ',
  );

/** Returns `count` invented contacts, assigned to `groups` in rotation. Names repeat after 221. */
export function buildSampleContacts(
  count: number,
  groups: readonly string[] = [],
): AddressBookContact[] {
  return Array.from({ length: count }, (_, index) => {
    const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length] ?? '';
    const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length] ?? '';
    return {
      id: `contact-${index}`,
      givenName,
      familyName,
      displayName: `${givenName} ${familyName}`,
      groups: groups.filter((_group, groupIndex) => groupIndex === index % (groups.length + 1)),
    };
  });
}
