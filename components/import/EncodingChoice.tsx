import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SelectableRow } from '@/components/ui/SelectableRow';
import type { EncodingOption } from '@/lib/import/decodeFile';

import { DropdownRow } from './DropdownRow';

interface EncodingChoiceProps {
  options: readonly EncodingOption[];
  encoding: string | null;
  onSelect: (encoding: string) => void;
}

/** Lists the encodings with a sample of each, and collapses to one row once one is selected. */
export function EncodingChoice({ options, encoding, onSelect }: EncodingChoiceProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find((option) => option.encoding === encoding);

  if (selectedOption && !isExpanded) {
    return (
      <ListGroup>
        <DropdownRow
          title="Letters"
          sample={selectedOption.sample}
          value={selectedOption.label}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <Notice
        title="Which of these looks right?"
        message="This file was saved in an older format that doesn’t say which alphabet it uses, so some letters can’t be read yet."
        icon="type"
      />
      <ListGroup>
        {options.map((option) => (
          <SelectableRow
            key={option.encoding}
            role="radio"
            isSelected={option === selectedOption}
            title={option.sample}
            subtitle={option.label}
            onPress={() => {
              setIsExpanded(false);
              onSelect(option.encoding);
            }}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        None of them? Save the list as CSV UTF-8 in your spreadsheet app and choose that copy.
      </AppText>
    </>
  );
}
