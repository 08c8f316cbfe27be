import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/surfaces';
import type { ColorField } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { SPACING } from '../../../styles/tokens';
import type { FocusRequest } from '../useTextField';
import { ColorOption } from './ColorOption';
import { AutomaticAccentRow, GradientRow } from './switchRows';
import { ColorWheel } from './ColorWheel';
import { HexField } from './HexField';
import { PickerToggle } from './PickerToggle';
import { SwatchGrid } from './SwatchGrid';
import { useHasGradient } from './useFieldColor';

const MAIN_FIELDS = ['keyColor', 'keyTextColor', 'backgroundColor', 'accentColor'] as const;

interface ColorsSectionProps {
  field: ColorField;
  focusRequest: FocusRequest | undefined;
  onSelectField(field: ColorField): void;
}

export function ColorsSection({
  field: requestedField,
  focusRequest,
  onSelectField,
}: ColorsSectionProps): ReactElement {
  const hasGradient = useHasGradient();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // The switch, Undo and Surprise me can each remove the gradient while its end is selected.
  const field =
    requestedField === 'backgroundEndColor' && !hasGradient ? 'backgroundColor' : requestedField;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={strings.editor.colorsLabel} style={styles.options}>
        {MAIN_FIELDS.map(mainField => (
          <ColorOption
            key={mainField}
            field={mainField}
            isSelected={mainField === field}
            onPress={() => onSelectField(mainField)}
          />
        ))}
      </View>
      <HexField field={field} focusRequest={focusRequest}>
        <PickerToggle isWheelOpen={isWheelOpen} onPress={togglePicker} />
      </HexField>
      {isWheelOpen ? <ColorWheel field={field} /> : <SwatchGrid field={field} />}
      {field === 'accentColor' ? (
        <AutomaticAccentRow />
      ) : (
        <GradientRow
          isEndSelected={field === 'backgroundEndColor'}
          onSelectEnd={() => onSelectField('backgroundEndColor')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  options: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginBottom: SPACING.xs },
});
