import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { ColorField } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { useColors } from '../../../styles/appTheme';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { LabelledOption } from '../LabelledOption';
import { SelectionRing } from '../SelectionRing';
import { ColorCircle } from './ColorCircle';
import { useFieldColor, useIsFieldInvalid } from './useFieldColor';

const MAIN_CIRCLE_SIZE = 46;
const END_CIRCLE_SIZE = 30;

interface OptionProps {
  isSelected: boolean;
  onPress(): void;
}

interface FieldCircleProps {
  field: ColorField;
  size: number;
  isSelected: boolean;
}

function FieldCircle({ field, size, isSelected }: FieldCircleProps): ReactElement {
  const colors = useColors();
  const color = useFieldColor(field);
  const isInvalid = useIsFieldInvalid(field);
  return (
    <SelectionRing isSelected={isSelected} radius={size / 2}>
      <ColorCircle color={color} size={size} />
      {isInvalid && !isSelected && (
        <View style={[styles.badge, { backgroundColor: colors.card }]}>
          <Icon name="alert-circle" color="destructive" />
        </View>
      )}
    </SelectionRing>
  );
}

function useOptionLabel(field: ColorField): string {
  const { fullLabel } = strings.editor.colorFields[field];
  return useIsFieldInvalid(field) ? strings.editor.formatInvalidColorLabel(fullLabel) : fullLabel;
}

export function ColorOption({
  field,
  isSelected,
  onPress,
}: OptionProps & { field: ColorField }): ReactElement {
  return (
    <LabelledOption
      label={strings.editor.colorFields[field].label}
      accessibilityLabel={useOptionLabel(field)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <FieldCircle field={field} size={MAIN_CIRCLE_SIZE} isSelected={isSelected} />
    </LabelledOption>
  );
}

export function GradientEndOption({ isSelected, onPress }: OptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={useOptionLabel('backgroundEndColor')}
      onPress={onPress}
      style={styles.endOption}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'link' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {strings.editor.colorFields.backgroundEndColor.label}
      </AppText>
      <FieldCircle field="backgroundEndColor" size={END_CIRCLE_SIZE} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs, borderRadius: SPACING.md },
  endOption: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  selectedLabel: { fontFamily: FONT_FAMILY.semiBold },
});
