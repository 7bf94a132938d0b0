import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TAG_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TagColourFieldProps {
  colour: string;
  onChange: (colour: string) => void;
}

export function TagColourField({ colour, onChange }: TagColourFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {TAG_COLORS.map(({ name, value }) => {
          const isSelected = value === colour;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(value)}
              style={styles.cell}
            >
              <View style={[styles.ring, { borderColor: isSelected ? value : colors.surface }]}>
                <View style={[styles.swatch, { backgroundColor: value }]}>
                  {isSelected && <Icon name="check" color="surface" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '20%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
