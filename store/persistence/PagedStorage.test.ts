import { createMockStorage } from '@/tests/support/mocks/storage';

import { PagedStorage } from './PagedStorage';

describe('PagedStorage', () => {
  it.each(['', 'x'])(
    'reads back a 3 MB page of surrogate pairs after prefix "%s"',
    async (prefix) => {
      const storage = createMockStorage();
      const page = [{ text: prefix + '🌹'.repeat(750_000) }];

      await new PagedStorage(storage, 'user/').writeLists({ notes: [page] });

      expect(await new PagedStorage(storage, 'user/').readLists()).toEqual({ notes: page });
    },
  );

  it('rejects a read when a chunk is missing', async () => {
    const storage = createMockStorage();
    await new PagedStorage(storage, 'user/').writeLists({ notes: [[{}]] });
    await storage.multiRemove(['user/0']);

    await expect(new PagedStorage(storage, 'user/').readLists()).rejects.toThrow('missing');
  });

  it('removes the chunks of an interrupted write', async () => {
    const storage = createMockStorage();
    await new PagedStorage(storage, 'user/').writeLists({ notes: [[{}]] });
    await storage.setItem('user/99', 'orphan');
    const reopenedStorage = new PagedStorage(storage, 'user/');
    await reopenedStorage.readLists();

    await reopenedStorage.writeLists({ notes: [[{}]] });

    expect(await storage.getItem('user/99')).toBeNull();
  });
});
