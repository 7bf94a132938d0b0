import type { AddressBookContact } from '@/types/contacts';

import { buildContactOptions, filterContacts } from './contacts';

function buildOptions(...contacts: Partial<AddressBookContact>[]) {
  return buildContactOptions(
    contacts.map((contact, index) => ({
      id: String(index),
      givenName: '',
      familyName: '',
      displayName: '',
      groups: [],
      ...contact,
    })),
  );
}

it('splits the display name of a contact without name parts', () => {
  expect(buildOptions({ displayName: 'Dr. Pim van Dijk' })).toMatchObject([
    { firstName: 'Pim', lastName: 'van Dijk' },
  ]);
});

it('omits contacts that have only a number or an address', () => {
  expect(
    buildOptions({}, { displayName: '+1 202 555 0141' }, { givenName: 'a@example.com' }),
  ).toEqual([]);
});

it('matches every word of a query, ignoring case and accents', () => {
  const options = buildOptions(
    { givenName: 'Élodie', familyName: 'Ruiz' },
    { givenName: 'Elodie' },
  );

  expect(filterContacts(options, 'RUIZ elo', null)).toMatchObject([{ id: '0' }]);
});

it('orders names that start with the words of a query before other matches', () => {
  const options = buildOptions({ displayName: 'Ann Castell' }, { displayName: 'Ann Lind' });

  expect(filterContacts(options, 'ann l', null)).toMatchObject([{ id: '1' }, { id: '0' }]);
});
