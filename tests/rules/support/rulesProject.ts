import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { getPorts, LOOPBACK_HOST } from '@/dev/backend/ports';

import {
  buildCommitFields,
  buildEventFields,
  buildProfileFields,
  COLLECTION_NAMES,
  type Fields,
} from './documents';

/** Each signed-in actor's user id is its name. */
export const ACTORS = [
  'owner',
  'collaborator',
  'viewer',
  'removed',
  'stranger',
  'signedOut',
] as const;

export type Actor = (typeof ACTORS)[number];

export const EDITORS: Actor[] = ['owner', 'collaborator'];
export const MEMBERS: Actor[] = [...EDITORS, 'viewer'];
export const EVENT_PATH = 'events/event';
export const LATEST_COMMIT_PATH = `${EVENT_PATH}/commits/latest`;

export type Database = ReturnType<RulesTestContext['firestore']>;

/** Documents by path. The listed fields replace those that exist; null deletes the document. */
export type Writes = Record<string, Fields | null>;

let environment: RulesTestEnvironment;

export const getDatabase = memoize((actor: Actor): Database =>
  (actor === 'signedOut'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(actor)
  ).firestore(),
);

export function commitWrites(database: Database, writes: Writes): Promise<void> {
  const batch = database.batch();
  for (const [documentPath, fields] of Object.entries(writes)) {
    const reference = database.doc(documentPath);
    if (!fields) batch.delete(reference);
    // `mergeFields` clears a field before it increments it.
    else if (documentPath === LATEST_COMMIT_PATH) batch.set(reference, fields, { merge: true });
    else batch.set(reference, fields, { mergeFields: Object.keys(fields) });
  }
  return batch.commit();
}

/** Sends `writes` as one atomic commit. Like the app, it publishes any record that it writes. */
export function commitAs(actor: Actor, writes: Writes): Promise<void> {
  const hasRecordWrite = Object.keys(writes).some((documentPath) =>
    COLLECTION_NAMES.some((name) => documentPath.startsWith(`${EVENT_PATH}/${name}/`)),
  );
  return commitWrites(getDatabase(actor), {
    ...(hasRecordWrite && { [LATEST_COMMIT_PATH]: buildCommitFields() }),
    ...writes,
  });
}

export function seedDocuments(writes: Writes): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    commitWrites(context.firestore(), writes),
  );
}

/** Leaves one empty event of a free owner. The removed member's own documents still exist. */
export async function resetDocuments(writes: Writes = {}): Promise<void> {
  await environment.clearFirestore();
  await seedDocuments({
    ...Object.fromEntries(ACTORS.map((actor) => [`users/${actor}`, buildProfileFields('free')])),
    'users/owner/quotas/events': { eventIds: ['event'] },
    [`${EVENT_PATH}/members/removed`]: { role: 'collaborator' },
    ...writes,
    [EVENT_PATH]: buildEventFields('owner', {
      memberIds: MEMBERS,
      collaboratorIds: ['collaborator'],
      ...writes[EVENT_PATH],
    }),
  });
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Returns the actors who can get the document or query that `getTarget` returns. */
export async function listAllowedReaders(
  seed: Writes,
  getTarget: (database: Database) => { get(): Promise<unknown> },
): Promise<Actor[]> {
  await resetDocuments(seed);
  const results = await Promise.all(
    ACTORS.map((actor) => isAllowed(getTarget(getDatabase(actor)).get())),
  );
  return ACTORS.filter((_actor, index) => results[index]);
}

/** Returns the actors who can commit their `buildWrites`, each starting from `seed`. */
export async function listAllowedWriters(
  seed: Writes,
  buildWrites: (actor: Actor) => Writes,
): Promise<Actor[]> {
  const allowedActors: Actor[] = [];
  await resetDocuments(seed);
  for (const actor of ACTORS) {
    if (await isAllowed(commitAs(actor, buildWrites(actor)))) {
      allowedActors.push(actor);
      await resetDocuments(seed);
    }
  }
  return allowedActors;
}

/** Loads firestore.rules into a project of the calling file's own. */
export function setUpRulesProject(name: string): void {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: getPorts().firestore,
        rules: readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8'),
      },
    });
  });
  afterAll(() => environment.cleanup());
}
