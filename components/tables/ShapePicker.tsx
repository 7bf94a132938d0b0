import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { buildCenteredBox } from '@/lib/geometry/primitives';
import type { TableShape } from '@/types/seatingPlan';

interface ShapePickerProps {
  value: TableShape;
  onChange: (shape: TableShape) => void;
}

const ICON_SIZE = { width: 36, height: 24 };
const ICON_CENTER = { x: ICON_SIZE.width / 2, y: ICON_SIZE.height / 2 };
const OPTIONS = [
  { shape: 'round', label: 'Round', icon: { width: 20, height: 20, rx: 10, ry: 10 } },
  { shape: 'rectangle', label: 'Rectangle', icon: { width: 30, height: 16, rx: 3, ry: 3 } },
  { shape: 'square', label: 'Square', icon: { width: 20, height: 20, rx: 3, ry: 3 } },
  { shape: 'oval', label: 'Oval', icon: { width: 31, height: 17, rx: 15.5, ry: 8.5 } },
] as const;

export function ShapePicker({ value, onChange }: ShapePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Shape" style={styles.options}>
      {OPTIONS.map(({ shape, label, icon }) => {
        const isSelected = shape === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={shape}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(shape)}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.primary : colors.tableStroke },
              isSelected && [styles.selected, { backgroundColor: colors.primaryContainer }],
            ]}
          >
            <Svg {...ICON_SIZE}>
              <Rect
                {...icon}
                {...buildCenteredBox(ICON_CENTER, icon)}
                fill="none"
                stroke={colors[color]}
                strokeWidth={2}
              />
            </Svg>
            <AppText
              variant="small"
              weight="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 8 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 66,
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  selected: { padding: 0, borderWidth: 2 },
});
