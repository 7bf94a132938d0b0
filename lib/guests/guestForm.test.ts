import { type GuestFormInput, guestSchema } from '@/schemas/guest';
import { GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { buildGuestInput, buildGuestUpdate } from './guestForm';

const initialInput = buildGuestInput(seatingPlan, seatingPlan.guests.ann!);

describe('buildGuestUpdate', () => {
  it.each<[string, Partial<GuestFormInput>, object]>([
    ['omits unchanged fields', {}, {}],
    ['trims a changed name', { firstName: ' Anna ' }, { firstName: 'Anna' }],
    ['converts a cleared field to null', { notes: ' ' }, { notes: null }],
    [
      'uses the spelling of an existing party',
      { party: 'college friends' },
      { party: 'College friends' },
    ],
    [
      'lists tag differences',
      { tagIds: ['child'] },
      { addedTagIds: ['child'], removedTagIds: ['vegan'] },
    ],
  ])('%s', (_title, input, expected) => {
    const values = guestSchema.omit({ newTagName: true }).parse({ ...initialInput, ...input });

    expect(buildGuestUpdate(seatingPlan, initialInput, values)).toStrictEqual({
      addedTagIds: [],
      removedTagIds: [],
      ...expected,
    });
  });
});
