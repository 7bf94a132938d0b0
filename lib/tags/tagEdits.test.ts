import { TAG_COLORS } from '@/constants/theme';
import { getGuestTags } from '@/lib/seating/queries';
import {
  applyToGuestListPlan,
  getIds,
  GUEST_LIST_PLAN as seatingPlan,
} from '@/tests/support/guestListPlan';

import {
  createTag,
  deleteTag,
  findTagByName,
  getNextTagColour,
  setGuestsTagged,
  updateTag,
} from './tagEdits';

describe('getNextTagColour', () => {
  it('returns the first unused colour', () => {
    expect(getNextTagColour(Object.values(seatingPlan.tags))).toBe(TAG_COLORS[1].value);
  });

  it('repeats the palette once every colour is used', () => {
    expect(getNextTagColour(TAG_COLORS.map(({ value }) => ({ colour: value })))).toBe(
      TAG_COLORS[0].value,
    );
  });
});

it('findTagByName ignores case and extra spaces', () => {
  expect(findTagByName(seatingPlan, ' VEGAN ')?.id).toBe('vegan');
});

it('createTag creates the tag before its guestTags', () => {
  const { operations } = createTag(seatingPlan, 'halal', { name: 'Halal' }, ['bo', 'dev']);

  expect(getIds(operations)).toEqual(['halal', 'bo_halal', 'dev_halal']);
});

it('updateTag renames the tag on its guests', () => {
  const result = applyToGuestListPlan(updateTag(seatingPlan, 'vegan', { name: 'Plant-based' }));

  expect(getGuestTags(result, 'ann')).toMatchObject([{ name: 'Plant-based' }]);
});

it('deleteTag deletes its guestTags before the tag', () => {
  expect(getIds(deleteTag(seatingPlan, 'vegan').operations)).toEqual([
    'ann_vegan',
    'zoe_vegan',
    'vegan',
  ]);
});

describe('setGuestsTagged', () => {
  it('tags only the guests without the tag', () => {
    expect(setGuestsTagged(seatingPlan, ['ann', 'bo'], 'vegan', true).operations).toMatchObject([
      { type: 'create', id: 'bo_vegan' },
    ]);
  });

  it('untags only the guests with the tag', () => {
    expect(setGuestsTagged(seatingPlan, ['ann', 'bo'], 'vegan', false).operations).toMatchObject([
      { type: 'delete', id: 'ann_vegan' },
    ]);
  });
});
