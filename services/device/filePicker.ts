import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePickerService } from '@/services/interfaces/filePicker';

export function createFilePickerService(): FilePickerService {
  return {
    async pickFile() {
      // Android providers report CSV under several MIME types, so the content is validated instead.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
