import { getDocumentAsync } from 'expo-document-picker';

import { createFilePickerService } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => {
    const content = uri === 'file:///cache/1.csv' ? Uint8Array.of(0xff, 0xfe) : Uint8Array.of();
    return { size: content.length, bytes: async () => content };
  }),
}));

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('accepts every MIME type and asks for a readable copy', async () => {
  await createFilePickerService().pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('resolves to null on cancellation', async () => {
  await expect(createFilePickerService().pickFile()).resolves.toBeNull();
});

describe('a picked file', () => {
  beforeEach(() => {
    const asset = { name: 'guests.csv', uri: 'file:///cache/1.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  });

  it('has the name of the original', async () => {
    expect((await createFilePickerService().pickFile())?.name).toBe('guests.csv');
  });

  it('has the size of the copy, since a provider can omit the size', async () => {
    expect((await createFilePickerService().pickFile())?.byteCount).toBe(2);
  });

  it('reads the undecoded bytes of the copy', async () => {
    const file = await createFilePickerService().pickFile();

    await expect(file?.readBytes()).resolves.toEqual(Uint8Array.of(0xff, 0xfe));
  });
});
