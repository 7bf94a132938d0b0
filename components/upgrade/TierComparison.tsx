import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { FREE_EVENT_LIMIT, FREE_GUEST_LIMIT, MAX_GUEST_COUNT } from '@/constants/limits';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/text/formatText';

interface ComparisonRowProps {
  label: string;
  /** The free and Pro values. Without them, both tiers include the feature. */
  values?: readonly [string, string];
  isHeader?: boolean;
}

const ROWS: ComparisonRowProps[] = [
  { label: 'What you get', values: ['Free', 'Pro'], isHeader: true },
  { label: 'Your own events', values: [formatNumber(FREE_EVENT_LIMIT), 'Unlimited'] },
  {
    label: 'Guests per event',
    values: [formatNumber(FREE_GUEST_LIMIT), formatNumber(MAX_GUEST_COUNT)],
  },
  { label: 'Planning together' },
  { label: 'Auto-seat and rules' },
  { label: 'PDFs and day-of mode' },
];

function renderValue(value: string | undefined, color: 'primary' | 'textSecondary'): ReactNode {
  if (value === undefined) return <Icon name="check" color={color} />;
  return (
    <AppText
      weight={color === 'primary' ? 'bold' : 'medium'}
      color={color}
      maxFontSizeMultiplier={1.2}
    >
      {value}
    </AppText>
  );
}

function ComparisonRow({ label, values, isHeader }: ComparisonRowProps): ReactElement {
  const { colors } = useTheme();
  const description = values ? `${values[0]} on Free, ${values[1]} on Pro` : 'on Free and Pro';
  return (
    <View
      accessible
      aria-hidden={isHeader}
      aria-label={`${label}: ${description}`}
      style={styles.row}
    >
      <AppText weight={isHeader ? 'bold' : 'regular'} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.cell, styles.freeCell]}>
        {renderValue(values?.[0], 'textSecondary')}
      </View>
      <View style={[styles.cell, { backgroundColor: `${colors.primary}2b` }]}>
        {renderValue(values?.[1], 'primary')}
      </View>
    </View>
  );
}

export function TierComparison(): ReactElement {
  return (
    <ListGroup>
      {ROWS.map((row) => (
        <ComparisonRow key={row.label} {...row} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1, paddingLeft: 14, paddingVertical: 12 },
  cell: { width: 96, alignItems: 'center', justifyContent: 'center' },
  freeCell: { width: 60 },
});
