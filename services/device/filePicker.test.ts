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

it('reads the size and bytes from the copy, since a provider can omit the size', async () => {
  const asset = { name: 'guests.csv', uri: 'file:///cache/1.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await createFilePickerService().pickFile();

  expect(file).toMatchObject({ name: 'guests.csv', byteCount: 2 });
  await expect(file?.readBytes()).resolves.toEqual(Uint8Array.of(0xff, 0xfe));
});
