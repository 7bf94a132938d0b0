import type { ReactElement } from 'react';

import { ActionTile, ActionTileGrid } from '@/components/ui/ActionTile';
import type { ImportSource } from '@/types/navigation';

interface ImportSourceTilesProps {
  onSelect: (source: ImportSource) => void;
}

export function ImportSourceTiles({ onSelect }: ImportSourceTilesProps): ReactElement {
  return (
    <ActionTileGrid>
      <ActionTile
        icon="smartphone"
        title="Phone contacts"
        subtitle="Your address book"
        onPress={() => onSelect('phone')}
      />
      <ActionTile
        icon="cloud"
        title="Online contacts"
        subtitle="Your Google account"
        tone="info"
        onPress={() => onSelect('online')}
      />
      <ActionTile
        icon="file-text"
        title="File"
        subtitle="A spreadsheet as CSV"
        tone="success"
        onPress={() => onSelect('file')}
      />
      <ActionTile
        icon="clipboard"
        title="Paste a list"
        subtitle="Names or copied rows"
        tone="warning"
        onPress={() => onSelect('paste')}
      />
    </ActionTileGrid>
  );
}
