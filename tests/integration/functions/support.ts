import { retry } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { writeEvent } from '@/dev/seed/writeEvent';
import { getErrorCode } from '@/lib/errors';
import type { CallableInput, CallableName, CallableResults } from '@/schemas/callables';
import { inviteLinkSchema } from '@/schemas/invite';
import { callFunction } from '@/services/firebase/callFunction';
import { createAccount } from '@/tests/support/accounts';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import type { AccountPlan, UserProfile } from '@/types/account';
import type { InviteRole } from '@/types/invite';

import { createSignedOutClient, signInClient } from '../support/signInClient';

export interface SharedEvent {
  eventId: string;
  eventPath: string;
  owner: UserProfile;
  collaborator: UserProfile;
  viewer: UserProfile;
  stranger: UserProfile;
}

/** Calls the function `name` as `account`, or signed out when it is null. */
export async function callAs<Name extends CallableName>(
  account: Pick<UserProfile, 'id'> | null,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResults[Name]> {
  return callFunction(account ? await signInClient(account) : createSignedOutClient(), name, input);
}

/** Resolves to the error code of `request`, or to null when it succeeds. */
export function getRejectionCode(request: Promise<unknown>): Promise<string | null> {
  return request.then(() => null, getErrorCode);
}

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await getEmulatorAdmin().firestore.doc(path).get()).data();
}

export async function writeFields(path: string, fields: DocumentData): Promise<void> {
  await getEmulatorAdmin().firestore.doc(path).set(fields, { merge: true });
}

export async function listSubcollectionIds(path: string): Promise<string[]> {
  return (await getEmulatorAdmin().firestore.doc(path).listCollections()).map(({ id }) => id);
}

/** Asserts that the document at `path` comes to have `expectedFields`, as written by a trigger. */
export function waitForFields(path: string, expectedFields: DocumentData): Promise<void> {
  return retry(async () => expect(await readDocument(path)).toMatchObject(expectedFields), {
    retries: 300,
    delay: 100,
  });
}

export async function createSharedEvent(ownerPlan: AccountPlan = 'pro'): Promise<SharedEvent> {
  const [owner, collaborator, viewer, stranger] = await Promise.all([
    createAccount({ plan: ownerPlan }),
    createAccount({ displayName: 'Jonas Berg' }),
    createAccount({ displayName: 'Vera Holm' }),
    createAccount({ displayName: 'Noor Haddad' }),
  ]);
  const eventId = await writeEvent({
    owner,
    collaborators: [collaborator],
    viewers: [viewer],
    seatingPlan: buildSeatingPlan({ tables: [buildTable()], guests: [buildGuest()] }),
  });
  return { eventId, eventPath: `events/${eventId}`, owner, collaborator, viewer, stranger };
}

/** Sends an invite as the owner and returns its token. */
export async function inviteAddress(
  { owner, eventId }: SharedEvent,
  email: string,
  role: InviteRole = 'collaborator',
): Promise<string> {
  const { url } = await callAs(owner, 'sendInvite', { eventId, email, role });
  return inviteLinkSchema.parse(url);
}
