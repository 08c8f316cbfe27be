import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import { setAccentAutomatic, setGradientEnabled } from '../../../domain/theme/themeDraft';
import { strings } from '../../../localization/strings';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { useDraftEditor, useDraftValue } from '../DraftProvider';
import { GradientEndOption } from './ColorOption';
import { useHasGradient } from './useFieldColor';

interface InlineSwitchRowProps extends PropsWithChildren {
  label: string;
  isOn: boolean;
  onToggle(): void;
}

/** Unlike SwitchRow, it has room for a second control between the label and the switch. */
function InlineSwitchRow({ label, isOn, onToggle, children }: InlineSwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="row" style={styles.label}>
        {label}
      </AppText>
      {children}
      <Touchable
        role="switch"
        aria-checked={isOn}
        aria-label={label}
        onPress={onToggle}
        style={styles.switch}
      >
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </View>
  );
}

interface GradientRowProps {
  isEndSelected: boolean;
  onSelectEnd(): void;
}

export function GradientRow({ isEndSelected, onSelectEnd }: GradientRowProps): ReactElement {
  const { change } = useDraftEditor();
  const hasGradient = useHasGradient();

  function toggleGradient(): void {
    change(draft => setGradientEnabled(draft, !hasGradient));
    if (!hasGradient) {
      onSelectEnd();
    }
  }

  return (
    <InlineSwitchRow label={strings.editor.gradient} isOn={hasGradient} onToggle={toggleGradient}>
      {hasGradient && <GradientEndOption isSelected={isEndSelected} onPress={onSelectEnd} />}
    </InlineSwitchRow>
  );
}

export function AutomaticAccentRow(): ReactElement {
  const { change } = useDraftEditor();
  const isAutomatic = useDraftValue('isAccentAutomatic');
  return (
    <InlineSwitchRow
      label={strings.editor.automaticAccent}
      isOn={isAutomatic}
      onToggle={() => change(draft => setAccentAutomatic(draft, !isAutomatic))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  switch: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
