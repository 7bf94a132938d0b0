import { createRecordSorter } from './recordLists';

describe('createRecordSorter', () => {
  const records = { first: { name: 'Bo', seatIndex: 0 }, second: { name: 'Ann', seatIndex: 1 } };
  const sortRecords = createRecordSorter((record: typeof records.first) => record.name);

  beforeEach(() => void sortRecords(records));

  it('returns the new record after an edit that keeps its sort key', () => {
    const first = { name: 'Bo', seatIndex: 5 };

    expect(sortRecords({ ...records, first })).toEqual([records.second, first]);
  });

  it('sorts again after an edit that changes a sort key', () => {
    const first = { name: 'Abe', seatIndex: 0 };

    expect(sortRecords({ ...records, first })).toEqual([first, records.second]);
  });
});
