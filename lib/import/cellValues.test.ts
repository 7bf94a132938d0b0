import { parseCount, parseRsvp, parseTableLabel, parseTags } from './cellValues';

describe('parseTags', () => {
  it.each([
    'No nuts',
    'keine Nüsse',
    'kein Fleisch',
    'aucun porc',
    'ningún marisco',
    'nenhuma carne',
  ])('keeps the dietary restriction %j', (cell) => {
    expect(parseTags(cell, 'Diet')).toEqual([cell]);
  });

  it.each([
    'None',
    'No allergies',
    'keine',
    'Keine Unverträglichkeiten',
    'keine Angabe',
    'aucune allergie',
    'Ninguna restricción',
    'Nenhuma restrição',
  ])('omits the placeholder %j', (cell) => {
    expect(parseTags(cell, 'Diet')).toEqual([]);
  });
});

describe('parseRsvp', () => {
  it.each(['Attending, can’t eat nuts', 'Accepts (sorry for the late reply)'])(
    'reports %j as unclear, not as declined',
    (cell) => {
      expect(parseRsvp(cell)).toBeNull();
    },
  );

  it('reads a regret after a wish to attend as declined', () => {
    expect(parseRsvp('Would love to be there, but sadly can’t')).toBe('declined');
  });

  it.each(['Not heard back', 'Did not respond', 'No word yet'])('reads %j as pending', (cell) => {
    expect(parseRsvp(cell)).toBe('pending');
  });

  it.each(['Not attending', 'Will not be there', 'Not able to come', 'No thanks'])(
    'reads %j as declined',
    (cell) => {
      expect(parseRsvp(cell)).toBe('declined');
    },
  );

  it.each(['Not started', 'Not registered'])('reports the other negation %j as unclear', (cell) => {
    expect(parseRsvp(cell)).toBeNull();
  });

  it.each(['keine Zusage', 'aucune confirmation'])(
    'reads the negated acceptance %j as pending',
    (cell) => {
      expect(parseRsvp(cell)).toBe('pending');
    },
  );
});

it('parses a count in full-width digits', () => {
  expect(parseCount('２')).toBe(2);
});

it('parses a table number in full-width digits', () => {
  expect(parseTableLabel('Table １２')).toBe('12');
});
