import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  buildCommitFields,
  buildRecordFields,
  COLLECTION_NAMES,
  type Fields,
  RECORD_ID,
} from './support/documents';
import {
  commitAs,
  commitWrites,
  EVENT_PATH,
  getDatabase,
  LATEST_COMMIT_PATH,
  resetDocuments,
  seedDocuments,
  setUpRulesProject,
} from './support/rulesProject';

function writeCommit(overrides: Fields): Promise<void> {
  return commitAs('owner', { [LATEST_COMMIT_PATH]: buildCommitFields(overrides) });
}

setUpRulesProject('commits');
beforeEach(() =>
  resetDocuments({
    [LATEST_COMMIT_PATH]: buildCommitFields({ commitCount: 5, committedAt: new Date(0) }),
    [`${EVENT_PATH}/quotas/guests`]: { guestIds: [RECORD_ID] },
  }),
);

describe.each(COLLECTION_NAMES)('a record in %s, without the latest commit', (name) => {
  const recordPath = `${EVENT_PATH}/${name}/${RECORD_ID}`;

  it('cannot be written', async () => {
    await assertFails(
      commitWrites(getDatabase('owner'), { [recordPath]: buildRecordFields(name) }),
    );
  });

  it('cannot be deleted', async () => {
    await seedDocuments({ [recordPath]: buildRecordFields(name) });

    await assertFails(commitWrites(getDatabase('owner'), { [recordPath]: null }));
  });
});

describe('the latest commit', () => {
  it('allows the next commitCount', async () => {
    await assertSucceeds(writeCommit({ commitCount: 6 }));
  });

  it.each<Fields>([
    { commitCount: 5 },
    { commitCount: 7 },
    { committedAt: new Date('2100-01-01') },
    { recordUpdates: {} },
    { role: 'owner' },
  ])('denies %o', async (overrides) => {
    await assertFails(writeCommit(overrides));
  });

  it('allows recordUpdates of 300,000 characters', async () => {
    await assertSucceeds(writeCommit({ recordUpdates: 'a'.repeat(300_000) }));
  });

  it('denies recordUpdates of more than 300,000 characters', async () => {
    await assertFails(writeCommit({ recordUpdates: 'a'.repeat(300_001) }));
  });

  it('is the only document of its collection', async () => {
    await assertFails(commitAs('owner', { [`${EVENT_PATH}/commits/other`]: buildCommitFields() }));
  });
});
