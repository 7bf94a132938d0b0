import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getPageSetup } from '@/lib/export/printDocument';
import { html } from '@/lib/html';

import { createDocumentService } from './documents';

const mockContentByUri = new Map<string, string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'SE' }] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view: unknown, { result }: { result?: string }) =>
    result === 'base64' ? btoa('PNG') : '/tmp/capture.png',
}));

// As in the native modules, a write needs an existing directory and a move an unused destination.
jest.mock('expo-file-system', () => {
  const directoryUris = new Set<string>();
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
  }
  class Directory extends Entry {
    create() {
      directoryUris.add(this.uri);
    }
    get exists() {
      return [...mockContentByUri.keys()].some((uri) => uri.startsWith(this.uri));
    }
    delete() {
      if (!this.exists) throw new Error('ENOENT');
      for (const uri of mockContentByUri.keys()) {
        if (uri.startsWith(this.uri)) mockContentByUri.delete(uri);
      }
    }
  }
  class File extends Entry {
    write(content: string, { encoding = 'utf8' } = {}) {
      if (!directoryUris.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('ENOENT');
      mockContentByUri.set(this.uri, encoding === 'base64' ? atob(content) : content);
    }
    async move(destination: File) {
      await Promise.resolve();
      if (mockContentByUri.has(destination.uri)) throw new Error('EEXIST');
      destination.write(mockContentByUri.get(this.uri) ?? '');
      mockContentByUri.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { cache: new Directory('file:///cache') } };
});

const PRINTED_URI = 'file:///cache/Print/1.pdf';
const DOCUMENT = { title: 'Gala', page: getPageSetup('a4'), body: html`<p>Ann Lind</p>` };

const documents = createDocumentService();
let sharedFiles: { uri: string; content?: string; mimeType?: string }[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  sharedFiles = [];
  mockContentByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    mockContentByUri.set(PRINTED_URI, options?.html ?? '');
    return { uri: PRINTED_URI, numberOfPages: 1 };
  });
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    sharedFiles.push({ uri, content: mockContentByUri.get(uri), mimeType: options?.mimeType });
  });
});

afterEach(() => jest.useRealTimers());

describe('sharePdf', () => {
  function getPrintOptions() {
    return jest.mocked(printToFileAsync).mock.lastCall?.[0];
  }

  it('shares the printed file under baseName', async () => {
    await documents.sharePdf('Gala', DOCUMENT);

    expect(sharedFiles).toEqual([
      {
        uri: expect.stringMatching(/\/Gala\.pdf$/),
        content: expect.stringContaining('<p>Ann Lind</p>'),
        mimeType: 'application/pdf',
      },
    ]);
  });

  it('uses an unused path for a repeated baseName', async () => {
    await documents.sharePdf('Gala', DOCUMENT);
    await documents.sharePdf('Gala', DOCUMENT);

    expect(new Set(sharedFiles.map(({ uri }) => uri)).size).toBe(2);
  });

  it('passes the page size in points', async () => {
    await documents.sharePdf('Gala', { ...DOCUMENT, page: getPageSetup('letter', true) });

    expect(getPrintOptions()).toMatchObject({ width: 792, height: 612 });
  });

  it('passes margins as an option only on iOS', async () => {
    await documents.sharePdf('Gala', DOCUMENT);

    expect(getPrintOptions()?.margins?.top).toBe(Platform.OS === 'ios' ? 36 : undefined);
  });

  it('sets margins by @page only on Android', async () => {
    await documents.sharePdf('Gala', DOCUMENT);

    expect(getPrintOptions()?.html?.includes('margin: 36pt')).toBe(Platform.OS === 'android');
  });

  it('overrides the system font scale on Android', async () => {
    await documents.sharePdf('Gala', DOCUMENT);

    expect(getPrintOptions()?.textZoom).toBe(Platform.OS === 'android' ? 100 : undefined);
  });

  it('resolves while the share sheet stays open', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));

    const result = documents.sharePdf('Gala', DOCUMENT);
    await jest.advanceTimersByTimeAsync(1000);

    await expect(result).resolves.toBeUndefined();
  });

  it('rejects when the share sheet cannot open', async () => {
    jest
      .mocked(shareAsync)
      .mockRejectedValue(new Error('Another share request is being processed'));

    await expect(documents.sharePdf('Gala', DOCUMENT)).rejects.toThrow('Another share request');
  });

  it('rejects when printing never settles', async () => {
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
    const handleRejection = jest.fn();

    documents.sharePdf('Gala', DOCUMENT).catch(handleRejection);
    await jest.runAllTimersAsync();

    expect(handleRejection).toHaveBeenCalled();
  });
});

it('shares CSV text unchanged', async () => {
  await documents.shareCsv('Gala', '\ufeffZoë');

  expect(sharedFiles).toEqual([
    { uri: expect.stringMatching(/\/Gala\.csv$/), content: '\ufeffZoë', mimeType: 'text/csv' },
  ]);
});

it('shares the decoded bytes of a captured view', async () => {
  await documents.shareViewImage('Gala', { current: null });

  expect(sharedFiles).toEqual([
    { uri: expect.stringMatching(/\/Gala\.png$/), content: 'PNG', mimeType: 'image/png' },
  ]);
});

it('returns the region of the first locale', () => {
  expect(documents.getRegionCode()).toBe('SE');
});

describe('deleteCachedFiles', () => {
  it('deletes exported files', async () => {
    await documents.shareCsv('Gala', 'Ann Lind');

    documents.deleteCachedFiles();

    expect(mockContentByUri.size).toBe(0);
  });

  it('deletes the copies of picked files', () => {
    mockContentByUri.set('file:///cache/DocumentPicker/1.csv', 'Bo Lind');

    documents.deleteCachedFiles();

    expect(mockContentByUri.size).toBe(0);
  });

  it('succeeds when there are no files', () => {
    expect(() => documents.deleteCachedFiles()).not.toThrow();
  });
});
