import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { MenuSheet } from '@/components/ui/MenuSheet';
import {
  assignColumnField,
  COLUMN_FIELDS,
  type ColumnField,
  type ColumnMapping,
} from '@/lib/import/columnFields';
import { formatColumnName, type SheetColumn } from '@/lib/import/readSheet';
import { collapseWhitespace, truncateText } from '@/lib/text/formatText';

import { DropdownRow } from './DropdownRow';

interface ColumnListProps {
  columns: readonly SheetColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

const MAX_SAMPLE_LENGTH = 80;

function formatSamples({ samples }: SheetColumn): string {
  return truncateText(collapseWhitespace(samples.join(', ')), MAX_SAMPLE_LENGTH);
}

/** The non-empty columns of a sheet, each with a menu of the fields that it can be imported as. */
export function ColumnList({ columns, mapping, onChange }: ColumnListProps): ReactElement {
  const [openIndex, setOpenIndex] = useState(-1);
  const openColumn = columns[openIndex];
  return (
    <>
      <ListGroup>
        {columns.map(
          (column, index) =>
            column.samples.length > 0 && (
              <DropdownRow
                key={index}
                title={formatColumnName(column, index)}
                sample={formatSamples(column)}
                value={COLUMN_FIELDS[mapping[index] ?? 'skip'].label}
                isMuted={mapping[index] === 'skip'}
                onPress={() => setOpenIndex(index)}
              />
            ),
        )}
      </ListGroup>
      {openColumn && (
        <MenuSheet
          title={`Import “${formatColumnName(openColumn, openIndex)}” as`}
          subtitle={formatSamples(openColumn)}
          items={Object.entries(COLUMN_FIELDS).map(([field, { label, hint }]) => ({
            title: label,
            subtitle: hint,
            isSelected: mapping[openIndex] === field,
            onPress: () => onChange(assignColumnField(mapping, openIndex, field as ColumnField)),
          }))}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </>
  );
}
