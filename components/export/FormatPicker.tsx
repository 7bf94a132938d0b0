import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTheme } from '@/hooks/useTheme';
import { TITLE_BY_FORMAT } from '@/lib/export/exportSource';
import type { ExportFormat } from '@/types/export';

import { APPEARANCE_BY_FORMAT } from './formatAppearance';
import { FormatPicture } from './FormatPicture';

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

const FORMATS = Object.keys(APPEARANCE_BY_FORMAT) as ExportFormat[];

/** The window width, at a font scale of 1, in which the longest title fits a third of a row. */
const MIN_THREE_COLUMN_WIDTH = 320;

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { colors } = useTheme();
  const textRelativeWidth = useTextRelativeWidth();
  const flexBasis = textRelativeWidth < MIN_THREE_COLUMN_WIDTH ? '40%' : '28%';
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Format" style={styles.grid}>
        {FORMATS.map((format) => {
          const { tone, description } = APPEARANCE_BY_FORMAT[format];
          const isSelected = format === value;
          const borderColor = isSelected ? colors.primary : `${colors[tone]}1f`;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-label={TITLE_BY_FORMAT[format]}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => onChange(format)}
              style={[
                styles.tile,
                { flexBasis, borderColor, backgroundColor: colors[`${tone}Container`] },
              ]}
            >
              <FormatPicture format={format} />
              <View style={styles.title}>
                <AppText variant="small" weight="bold" align="center" maxFontSizeMultiplier={1.6}>
                  {TITLE_BY_FORMAT[format]}
                </AppText>
              </View>
              {isSelected && (
                <View style={styles.mark}>
                  <SelectionMark isSelected />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText color="textSecondary">{APPEARANCE_BY_FORMAT[value].description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 12,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: RADIUS.eventCard,
  },
  title: { justifyContent: 'center', minHeight: 40, paddingVertical: 4 },
  mark: { position: 'absolute', top: 5, right: 5 },
});
