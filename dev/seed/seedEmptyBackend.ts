import { addDays, nextSaturday } from 'date-fns';

import { formatCalendarDay } from '@/lib/events/eventDates';

import { buildSamplePlan } from './buildSamplePlan';
import { DINNER } from './dinner';
import { WEDDING } from './wedding';
import { type AccountSeed, writeAccount } from './writeAccount';
import { writeEvent } from './writeEvent';
import { getEmulatorAdmin } from '../backend/emulatorAdmin';

export const TEST_LOGINS = {
  owner: {
    email: 'maya@sitwell.example',
    displayName: 'Maya Lind',
    plan: 'pro',
    description: 'Pro owner of a wedding and a dinner',
  },
  collaborator: {
    email: 'jonas@sitwell.example',
    displayName: 'Jonas Weber',
    plan: 'free',
    description: 'Collaborator on the wedding',
  },
  viewer: {
    email: 'venue@sitwell.example',
    displayName: 'Odile Garnier',
    plan: 'free',
    description: 'Viewer of the wedding',
  },
  freeUser: {
    email: 'sam@sitwell.example',
    displayName: 'Sam Ortega',
    plan: 'free',
    description: 'Free account with no events',
  },
} satisfies Record<string, AccountSeed & { description: string }>;

function formatSaturdayAfter(dayCount: number): string {
  return formatCalendarDay(nextSaturday(addDays(new Date(), dayCount)));
}

/** Writes the test logins and sample events, unless the emulator already has an account. */
export async function seedEmptyBackend(): Promise<void> {
  const { users } = await getEmulatorAdmin().auth.listUsers(1);
  if (users.length > 0) return;

  const owner = await writeAccount(TEST_LOGINS.owner);
  await writeAccount(TEST_LOGINS.freeUser);
  await writeEvent({
    owner,
    collaborators: [await writeAccount(TEST_LOGINS.collaborator)],
    viewers: [await writeAccount(TEST_LOGINS.viewer)],
    name: 'Maya & Jonas',
    date: formatSaturdayAfter(20),
    venueNote: 'The Orangery',
    seatingPlan: buildSamplePlan(WEDDING),
  });
  await writeEvent({
    owner,
    name: 'Mum’s 70th',
    date: formatSaturdayAfter(60),
    venueNote: 'Back room at Osteria Nove',
    seatingPlan: buildSamplePlan(DINNER),
  });
}
