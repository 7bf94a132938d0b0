import { createRecordGrouper, createRecordSorter } from './recordIndexes';
import { updateRecords } from './recordLists';

interface Row {
  id: string;
  name: string;
  tableId: string | null;
}

const bo: Row = { id: '1', name: 'Bo', tableId: 'a' };
const ann: Row = { id: '2', name: 'Ann', tableId: 'b' };
const records = { 1: bo, 2: ann };

describe('createRecordSorter', () => {
  const sortRecords = createRecordSorter(({ name }: Row) => name);

  beforeEach(() => void sortRecords(records));

  it('returns the new record after an edit that keeps its sort key', () => {
    const movedBo = { ...bo, tableId: 'c' };

    expect(sortRecords(updateRecords(records, { 1: movedBo }))).toEqual([ann, movedBo]);
  });

  it('sorts again after an edit that changes a sort key', () => {
    const abe = { ...bo, name: 'Abe' };

    expect(sortRecords(updateRecords(records, { 1: abe }))).toEqual([abe, ann]);
  });
});

describe('createRecordGrouper', () => {
  let groupRecords: ReturnType<typeof createRecordGrouper<Row>>;

  beforeEach(() => {
    groupRecords = createRecordGrouper(({ tableId }: Row) => tableId);
    groupRecords(records);
  });

  it('moves an edited record to its new group', () => {
    const movedBo = { ...bo, tableId: 'b' };

    expect([...groupRecords(updateRecords(records, { 1: movedBo }))]).toEqual([
      ['b', [ann, movedBo]],
    ]);
  });

  it('leaves out a record whose key is null', () => {
    const updatedRecords = updateRecords(records, { 1: { ...bo, tableId: null } });

    expect([...groupRecords(updatedRecords)]).toEqual([['b', [ann]]]);
  });

  it('keeps the identity of an unchanged group when an unrelated collection is grouped between', () => {
    const expectedGroup = groupRecords(records).get('b');
    groupRecords({ 3: { id: '3', name: 'Cy', tableId: 'b' } });

    expect(groupRecords(updateRecords(records, { 1: null })).get('b')).toBe(expectedGroup);
  });
});
