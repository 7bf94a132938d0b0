import { range } from 'es-toolkit';

import { deleteGuests } from '@/lib/guests/guestEdits';
import {
  buildAddGuestsChange,
  buildFullPlan,
  buildRotateTablesChange,
  SMALL_PLAN,
} from '@/tests/support/changes';
import { getIds, GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { buildCsvImportChange } from '@/tests/support/importFiles';

import { applyChange } from './applyChange';
import { getClaimedSeat } from './inspectOperation';
import { mergeOperations } from './mergeOperations';
import { PlanDraft } from './PlanDraft';
import { splitOperations } from './splitOperations';

describe('splitOperations', () => {
  const fullPlan = buildFullPlan(25, 4);
  const rotation = buildRotateTablesChange(fullPlan);

  it('puts at most 150 operations in a commit', () => {
    const commits = splitOperations(buildAddGuestsChange(400).operations, 'pro');

    expect(commits.map(({ length }) => length)).toEqual([150, 150, 100]);
  });

  it('seats guests at no more than 10 tables in a commit', () => {
    const targetTableCounts = splitOperations(rotation.operations, 'pro').map(
      (commit) =>
        new Set(commit.flatMap((operation) => getClaimedSeat(operation)?.tableId ?? [])).size,
    );

    expect(targetTableCounts).toEqual([10, 10, 5]);
  });

  it('needs one commit per 10 tables for an import that is not in table order', () => {
    const rows = range(120).map((index) => `Ann,Lind${index},${1 + (index % 20)}`);
    const { operations } = buildCsvImportChange(['First name,Last name,Table', ...rows].join('\n'));

    expect(splitOperations(operations, 'pro').length).toBe(2);
  });

  it('puts a guest and their guestTags in one commit', () => {
    const { operations } = deleteGuests(GUEST_LIST_PLAN, ['ann', 'zoe']);

    expect(splitOperations(operations, 'free').map((commit) => getIds(commit).sort())).toEqual([
      ['ann', 'ann_vegan'],
      ['zoe', 'zoe_child', 'zoe_vegan'],
    ]);
  });

  it('splits a cycle of moves into commits that reach the same plan', () => {
    const metadata = { updatedAt: 2000, updatedBy: 'me' };
    const draft = new PlanDraft(fullPlan);

    for (const operations of splitOperations(rotation.operations, 'pro')) {
      mergeOperations(draft, { operations, isRevert: true }, metadata);
    }

    expect(draft.buildPlan().guests).toEqual(applyChange(fullPlan, rotation, metadata).guests);
  });

  it.each([
    ['free', 3],
    ['pro', 1],
  ] as const)('deletes 3 guests of a %s event in %i commits', (ownerPlan, commitCount) => {
    const { operations } = deleteGuests(SMALL_PLAN, ['ann', 'bo', 'cy']);

    expect(splitOperations(operations, ownerPlan)).toHaveLength(commitCount);
  });
});
