import { difference, mapValues } from 'es-toolkit';

import { hasSameItems } from '@/lib/seating/recordLists';
import { storageManifestSchema } from '@/schemas/storedState';
import type { KeyValueStorage } from '@/services/interfaces/storage';

/** A non-empty list of immutable values that are serialized together. */
export type Page = object[];

interface WrittenPage {
  page: Page;
  chunkIds: number[];
}

/** At most 450 kB in UTF-8. Android writes a value above about 2 MB but cannot read it back. */
const MAX_CHUNK_LENGTH = 150_000;

const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Splits `text` without separating a surrogate pair, which would not survive UTF-8 encoding. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores named lists of pages under `keyPrefix`. A write serializes only the pages whose items
 * changed identity, into new chunks, and then replaces the manifest; so an interrupted write
 * leaves the previous contents readable. Calls must not overlap.
 */
export class PagedStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private writtenPageByFirstItem = new Map<object | undefined, WrittenPage>();
  /** Keys that the manifest does not refer to, which the next write removes. */
  private obsoleteKeys: string[] = [];
  private nextChunkId = 0;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  /** Resolves to the items of each list, and rejects when any of them is unreadable. */
  async readLists(): Promise<Record<string, object[]>> {
    const manifestKey = this.getKey('manifest');
    const manifestText = await this.storage.getItem(manifestKey);
    if (manifestText === null) return {};
    const { nextChunkId, chunkIdsByList } = storageManifestSchema.parse(JSON.parse(manifestText));
    const chunkKeys = this.getChunkKeys(Object.values(chunkIdsByList).flat(2));
    const chunkByKey = new Map(await this.storage.multiGet(chunkKeys));
    this.nextChunkId = nextChunkId;
    this.obsoleteKeys = difference(await this.findKeys(), [manifestKey, ...chunkKeys]);
    return mapValues(chunkIdsByList, (pages) =>
      pages.flatMap((chunkIds) => {
        const chunks = this.getChunkKeys(chunkIds).map((key) => chunkByKey.get(key));
        if (!chunks.every(Boolean)) throw new Error(`One of chunkIds ${chunkIds} is missing`);
        const page: Page = JSON.parse(chunks.join(''));
        this.writtenPageByFirstItem.set(page[0], { page, chunkIds });
        return page;
      }),
    );
  }

  /** Replaces the contents with `pagesByList`. Call it only after `readLists` has succeeded. */
  async writeLists(pagesByList: Record<string, Page[]>): Promise<void> {
    const newChunkByKey = new Map<string, string>();
    const writtenPages = new Map<object | undefined, WrittenPage>();
    const chunkIdsByList = mapValues(pagesByList, (pages) =>
      pages.map((page) => {
        const writtenPage = this.preparePage(page, newChunkByKey);
        writtenPages.set(page[0], writtenPage);
        return writtenPage.chunkIds;
      }),
    );
    const replacedChunkIds = [...this.writtenPageByFirstItem.values()]
      .filter((writtenPage) => writtenPages.get(writtenPage.page[0]) !== writtenPage)
      .flatMap(({ chunkIds }) => chunkIds);

    // The new chunks count as obsolete until the manifest refers to them.
    const newKeys = [...newChunkByKey.keys()];
    this.obsoleteKeys = this.obsoleteKeys.concat(newKeys);
    if (newKeys.length > 0) await this.storage.multiSet([...newChunkByKey]);
    const manifest = { nextChunkId: this.nextChunkId, chunkIdsByList };
    await this.storage.setItem(this.getKey('manifest'), JSON.stringify(manifest));
    this.writtenPageByFirstItem = writtenPages;
    this.obsoleteKeys = [
      ...difference(this.obsoleteKeys, newKeys),
      ...this.getChunkKeys(replacedChunkIds),
    ];
    await this.removeKeys(this.obsoleteKeys);
    this.obsoleteKeys = [];
  }

  async removeAll(): Promise<void> {
    await this.removeKeys([this.getKey('manifest')]);
    await this.removeKeys(await this.findKeys());
  }

  /** Returns where `page` is stored, after adding its chunks to `newChunkByKey` if it changed. */
  private preparePage(page: Page, newChunkByKey: Map<string, string>): WrittenPage {
    const writtenPage = this.writtenPageByFirstItem.get(page[0]);
    if (writtenPage && hasSameItems(writtenPage.page, page)) return writtenPage;
    const chunkIds = splitIntoChunks(JSON.stringify(page)).map((chunk) => {
      const chunkId = this.nextChunkId++;
      newChunkByKey.set(this.getKey(chunkId), chunk);
      return chunkId;
    });
    return { page, chunkIds };
  }

  private getKey(name: number | 'manifest'): string {
    return `${this.keyPrefix}${name}`;
  }

  private getChunkKeys(chunkIds: number[]): string[] {
    return chunkIds.map((chunkId) => this.getKey(chunkId));
  }

  private async findKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
