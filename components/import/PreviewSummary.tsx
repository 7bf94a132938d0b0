import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportPreview } from '@/lib/import/buildPreview';
import { describeAdditions } from '@/lib/import/previewText';
import { formatCount, formatNumber } from '@/lib/text/formatText';

import { ImportLimitNotice } from './ImportLimitNotice';

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { addedEntries, skippedCount, overLimitCount, omissions } = preview;
  const skippedText = skippedCount > 0 ? `, ${formatNumber(skippedCount)} to skip` : '';
  return (
    <View style={styles.summary}>
      {overLimitCount > 0 && <ImportLimitNotice overLimitCount={overLimitCount} />}
      <ListGroup>
        <ListRow
          icon="user-plus"
          tone="success"
          title={`${formatCount(addedEntries.length, 'guest')} to add${skippedText}`}
          subtitle={describeAdditions(preview).join('\n')}
        />
        {omissions.length > 0 && (
          <ListRow
            icon="eye-off"
            tone="info"
            title="Not imported"
            subtitle={omissions.join('\n')}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingTop: 8 },
});
