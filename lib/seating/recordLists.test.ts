import { keyBy, mapValues, range } from 'es-toolkit';

import { diffRecords, getLineage, listRecords, updateRecords } from './recordLists';

const ann = { id: 'ann', seatIndex: 0 };
const bo = { id: 'bo', seatIndex: 1 };
const cy = { id: 'cy', seatIndex: 2 };
const movedAnn = { ...ann, seatIndex: 5 };
const records = { ann, bo };

describe('updateRecords', () => {
  const updates = { ann: movedAnn, bo: null, cy };

  it('replaces, deletes and adds records', () => {
    expect(updateRecords(records, updates)).toEqual({ ann: movedAnn, cy });
  });

  it('lists the updated records', () => {
    expect(listRecords(updateRecords(records, updates))).toEqual([movedAnn, cy]);
  });

  it('lists the updated records after a bulk update', () => {
    const rows = range(100).map((seatIndex) => ({ id: `row-${seatIndex}`, seatIndex }));
    const bulkUpdates = mapValues(
      keyBy(rows, ({ id }) => id),
      (row) => (row.seatIndex % 2 === 0 ? null : { ...row, seatIndex: 0 }),
    );

    const updatedRecords = updateRecords(
      keyBy(rows, ({ id }) => id),
      { ...bulkUpdates, cy },
    );

    expect(listRecords(updatedRecords)).toEqual(Object.values(updatedRecords));
  });

  it('returns the same collection when no update changes it', () => {
    expect(updateRecords(records, { ann, cy: null })).toBe(records);
  });

  it('keeps the lineage', () => {
    expect(getLineage(updateRecords(records, updates))).toBe(getLineage(records));
  });

  it('starts a lineage for each collection derived from an empty one', () => {
    const emptyRecords = {};

    expect(getLineage(updateRecords(emptyRecords, { ann }))).not.toBe(
      getLineage(updateRecords(emptyRecords, { bo })),
    );
  });
});

describe('diffRecords', () => {
  it('reports both versions of an updated record', () => {
    expect(diffRecords(records, { ann: movedAnn, bo })).toEqual({
      added: [movedAnn],
      removed: [ann],
    });
  });

  it('reports a deletion when an addition keeps the count', () => {
    expect(diffRecords(records, { ann, cy })).toEqual({ added: [cy], removed: [bo] });
  });

  it('ignores the order of records', () => {
    expect(diffRecords(records, { bo, ann })).toEqual({ added: [], removed: [] });
  });
});
