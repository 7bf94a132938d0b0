import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipLayouts';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER } from '@/constants/theme';
import { useImportSession } from '@/hooks/import/useImportSession';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getNameKey } from '@/lib/guests/nameKey';
import { type ContactOption, filterContacts, listContactGroups } from '@/lib/import/contacts';
import { formatCount } from '@/lib/text/formatText';

import { ContactRow } from './ContactRow';
import { SectionHeading } from './SectionHeading';

interface ContactPickerProps {
  options: readonly ContactOption[];
  selectedIds: ReadonlySet<string>;
  onChange: (options: readonly ContactOption[], isSelected: boolean) => void;
  bottomInset: number;
  /** Content above the contacts. */
  children?: ReactNode;
}

export function ContactPicker({
  options,
  selectedIds,
  onChange,
  bottomInset,
  children,
}: ContactPickerProps): ReactElement {
  const { guests } = useSeatingPlan(useImportSession().eventId);
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<string | null>(null);
  const groups = useMemo(() => listContactGroups(options), [options]);
  const guestNameKeys = useMemo(() => new Set(Object.values(guests).map(getNameKey)), [guests]);
  const matches = useMemo(() => filterContacts(options, query, group), [group, options, query]);
  const newMatches = matches.filter(({ nameKey }) => !guestNameKeys.has(nameKey));
  const areAllSelected = newMatches.every(({ id }) => selectedIds.has(id));

  return (
    <>
      {options.length > 0 && (
        <SearchField
          label="Search contacts"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      {groups.length > 0 && (
        <View style={styles.groups}>
          <ChipRow>
            {[null, ...groups].map((name) => (
              <Chip
                key={name}
                label={name ?? 'All'}
                isSelected={name === group}
                onPress={() => setGroup(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <CardList
        items={matches}
        scrollResetKey={JSON.stringify([query, group])}
        bottomInset={bottomInset}
        renderRow={(option) => (
          <ContactRow
            option={option}
            isSelected={selectedIds.has(option.id)}
            isOnList={guestNameKeys.has(option.nameKey)}
            onChange={onChange}
          />
        )}
        header={
          <>
            {children ? <View style={styles.notice}>{children}</View> : null}
            {matches.length > 0 && (
              <SectionHeading
                title={formatCount(matches.length, 'contact')}
                action={
                  newMatches.length > 0
                    ? {
                        label: areAllSelected ? 'Deselect all' : 'Select all',
                        onPress: () =>
                          onChange(areAllSelected ? matches : newMatches, !areAllSelected),
                      }
                    : undefined
                }
              />
            )}
          </>
        }
        emptyState={
          options.length === 0 ? (
            <EmptyState
              icon="users"
              title="No contacts here"
              message="We found no contacts with a name. Go back to import a file or paste a list."
            />
          ) : (
            <EmptyState
              icon="search"
              title="No one by that name"
              message="Check the spelling, or try fewer letters."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: 8, marginBottom: 4 },
  groups: { paddingHorizontal: GUTTER, paddingTop: 4 },
  notice: { paddingTop: 8 },
});
