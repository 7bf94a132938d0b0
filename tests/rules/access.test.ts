import { assertFails } from '@firebase/rules-unit-testing';

import {
  buildCommitFields,
  buildEventFields,
  buildProfileFields,
  buildRecordFields,
  buildTombstoneFields,
  COLLECTION_NAMES,
  type Fields,
  RECORD_ID,
} from './support/documents';
import {
  type Actor,
  commitAs,
  EDITORS,
  EVENT_PATH,
  LATEST_COMMIT_PATH,
  listAllowedReaders,
  listAllowedWriters,
  MEMBERS,
  resetDocuments,
  setUpRulesProject,
  type Writes,
} from './support/rulesProject';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;

type Operation = (typeof OPERATIONS)[number];

interface AccessCase {
  path: string;
  /** Returns a document that is valid when `actor` writes it. */
  buildFields: (actor: Actor) => Fields;
  /** An omitted operation is denied to everyone. */
  allowed: Partial<Record<Operation, Actor[]>>;
}

const OWNER: Actor[] = ['owner'];
const MEMBER_READS = { get: MEMBERS, list: MEMBERS };

const EVENT_CASES: AccessCase[] = [
  ...COLLECTION_NAMES.map((name) => ({
    path: `${EVENT_PATH}/${name}/${RECORD_ID}`,
    buildFields: (actor: Actor) => buildRecordFields(name, { updatedBy: actor }),
    allowed: { ...MEMBER_READS, create: EDITORS, update: EDITORS, delete: EDITORS },
  })),
  ...MEMBERS.map((member) => {
    const writers = EDITORS.filter((editor) => editor === member);
    return {
      path: `${EVENT_PATH}/exportSnapshots/${member}`,
      buildFields: () => ({ exportedAt: 1000, content: '{}' }),
      allowed: { ...MEMBER_READS, create: writers, update: writers },
    };
  }),
  {
    path: LATEST_COMMIT_PATH,
    buildFields: () => buildCommitFields(),
    allowed: { ...MEMBER_READS, create: EDITORS, update: EDITORS },
  },
  {
    path: `${EVENT_PATH}/deletions/deletion`,
    buildFields: () => buildTombstoneFields(),
    allowed: { ...MEMBER_READS, create: EDITORS },
  },
  {
    path: `${EVENT_PATH}/quotas/guests`,
    buildFields: () => ({ guestIds: [RECORD_ID] }),
    allowed: { get: MEMBERS, create: EDITORS, update: EDITORS },
  },
  {
    path: `${EVENT_PATH}/members/viewer`,
    buildFields: () => ({ role: 'collaborator' }),
    allowed: MEMBER_READS,
  },
  {
    path: `${EVENT_PATH}/invites/invite`,
    buildFields: () => ({ token: 'secret' }),
    allowed: { get: OWNER, list: OWNER },
  },
  { path: `${EVENT_PATH}/unknown/document`, buildFields: () => ({ value: 1 }), allowed: {} },
];

const OTHER_CASES: AccessCase[] = [
  {
    path: 'users/owner',
    buildFields: () => buildProfileFields('free'),
    allowed: { get: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/quotas/events',
    buildFields: () => ({ eventIds: ['event'] }),
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/syncCursors/client',
    buildFields: () => ({ sequenceNumber: 1, updatedAt: 1000, outcome: '{}' }),
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  { path: 'signInCodes/address', buildFields: () => ({ failedAttemptCount: 0 }), allowed: {} },
  { path: 'rateLimits/subject', buildFields: () => ({ windowByDuration: {} }), allowed: {} },
];

function listActorsForOperation(
  { path, buildFields }: AccessCase,
  operation: Operation,
  seed: Writes = {},
): Promise<Actor[]> {
  const documents = {
    ...seed,
    [`${EVENT_PATH}/quotas/guests`]: { guestIds: [RECORD_ID] },
    [path]: operation === 'create' ? null : buildFields('owner'),
  };
  if (operation === 'get') return listAllowedReaders(documents, (database) => database.doc(path));
  if (operation === 'list')
    return listAllowedReaders(documents, (database) => database.doc(path).parent);
  return listAllowedWriters(documents, (actor) => ({
    [path]: operation === 'delete' ? null : buildFields(actor),
  }));
}

setUpRulesProject('access');

describe.each([...EVENT_CASES, ...OTHER_CASES])('$path', (accessCase) => {
  it.each(OPERATIONS.map((operation) => [operation, accessCase.allowed[operation] ?? []] as const))(
    'allows %s only to %j',
    async (operation, expectedActors) => {
      expect(await listActorsForOperation(accessCase, operation)).toEqual(expectedActors);
    },
  );
});

describe('a deleted event', () => {
  const deletedEvent = { [EVENT_PATH]: { deleted: true } };
  const otherwiseAllowedCases = EVENT_CASES.flatMap((accessCase) =>
    OPERATIONS.filter((operation) => accessCase.allowed[operation]?.length).map((operation) => ({
      ...accessCase,
      operation,
    })),
  );

  it.each(otherwiseAllowedCases)('denies $operation of $path to everyone', async (accessCase) => {
    expect(await listActorsForOperation(accessCase, accessCase.operation, deletedEvent)).toEqual(
      [],
    );
  });

  it.each([{ name: 'Renamed' }, { deleted: false }])(
    'denies the update %j to everyone',
    async (fields) => {
      expect(await listAllowedWriters(deletedEvent, () => ({ [EVENT_PATH]: fields }))).toEqual([]);
    },
  );

  it('keeps its own document readable by members', async () => {
    expect(await listAllowedReaders(deletedEvent, (database) => database.doc(EVENT_PATH))).toEqual(
      MEMBERS,
    );
  });
});

describe('the event document', () => {
  it('allows get only to members', async () => {
    expect(await listAllowedReaders({}, (database) => database.doc(EVENT_PATH))).toEqual(MEMBERS);
  });

  it("allows the query for a user's events only to that user", async () => {
    const allowedActors = await listAllowedReaders({}, (database) =>
      database
        .collection('events')
        .where('memberIds', 'array-contains', 'viewer')
        .where('deleted', '==', false),
    );

    expect(allowedActors).toEqual(['viewer']);
  });

  it('denies an unfiltered list to everyone', async () => {
    expect(await listAllowedReaders({}, (database) => database.collection('events'))).toEqual([]);
  });

  it('allows create only to the user in ownerId', async () => {
    const allowedActors = await listAllowedWriters(
      {
        'users/stranger/quotas/events': { eventIds: ['new'] },
        'users/viewer/quotas/events': { eventIds: ['new'] },
      },
      () => ({ 'events/new': buildEventFields('stranger') }),
    );

    expect(allowedActors).toEqual(['stranger']);
  });

  it('allows an update of its details only to the owner', async () => {
    const details = { name: 'Gala', date: null, venueNote: 'The Orangery', updatedAt: 2000 };

    expect(await listAllowedWriters({}, () => ({ [EVENT_PATH]: details }))).toEqual(OWNER);
  });

  it('denies delete to everyone', async () => {
    expect(await listAllowedWriters({}, () => ({ [EVENT_PATH]: null }))).toEqual([]);
  });

  it('allows get of a missing event to every signed-in user', async () => {
    expect(await listAllowedReaders({}, (database) => database.doc('events/missing'))).toEqual([
      ...MEMBERS,
      'removed',
      'stranger',
    ]);
  });
});

describe('server-written fields', () => {
  it.each<[string, Fields]>([
    ['users/owner', { plan: 'pro' }],
    ['users/owner', { email: 'other@sitwell.example' }],
    [`${EVENT_PATH}/members/removed`, { role: 'owner' }],
    [EVENT_PATH, { ownerId: 'collaborator' }],
    [EVENT_PATH, { ownerPlan: 'pro' }],
    [EVENT_PATH, { memberIds: [...MEMBERS, 'stranger'] }],
    [EVENT_PATH, { collaboratorIds: ['collaborator', 'viewer'] }],
    [EVENT_PATH, { deleted: true }],
    [EVENT_PATH, { deletedAt: 0 }],
  ])('denies everyone an update of %s with %j', async (path, fields) => {
    expect(await listAllowedWriters({}, () => ({ [path]: fields }))).toEqual([]);
  });
});

it('denies everyone a query for invite tokens across events', async () => {
  expect(await listAllowedReaders({}, (database) => database.collectionGroup('invites'))).toEqual(
    [],
  );
});

it('allows a check-in only to editors', async () => {
  const guestPath = `${EVENT_PATH}/guests/ann`;

  const allowedActors = await listAllowedWriters(
    { [guestPath]: buildRecordFields('guests') },
    (actor) => ({
      [guestPath]: buildRecordFields('guests', { isCheckedIn: true, updatedBy: actor }),
    }),
  );

  expect(allowedActors).toEqual(EDITORS);
});

describe('a deleted account with an unexpired ID token', () => {
  it.each<[string, Fields]>([
    ['users/stranger/syncCursors/client', { sequenceNumber: 1, updatedAt: 1000, outcome: '' }],
    ['users/stranger/quotas/events', { eventIds: ['new'] }],
    ['events/new', buildEventFields('stranger')],
  ])('cannot write %s', async (path, fields) => {
    await resetDocuments({
      'users/stranger': null,
      'users/stranger/quotas/events': { eventIds: ['new'] },
    });

    await assertFails(commitAs('stranger', { [path]: fields }));
  });
});
