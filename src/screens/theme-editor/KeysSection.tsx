import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/surfaces';
import { CORNER_RADIUS_RANGE, FONT_SIZE_RANGE } from '../../domain/theme/theme';
import { setStyleValues } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { useDraftEditor, useDraftValue } from './DraftProvider';
import { KeyStylePicker } from './KeyStylePicker';
import { Slider } from './Slider';

const SLIDER_RANGES = { cornerRadius: CORNER_RADIUS_RANGE, fontSize: FONT_SIZE_RANGE };

function StyleSlider({ field }: { field: keyof typeof SLIDER_RANGES }): ReactElement {
  const { change, endStep } = useDraftEditor();
  const value = useDraftValue(`style.${field}`);
  return (
    <View>
      <View aria-hidden style={styles.sliderTitle}>
        <AppText variant="row">{strings.editor[field]}</AppText>
        <AppText tabular color="secondaryText">
          {value}
        </AppText>
      </View>
      <Slider
        label={strings.editor[field]}
        range={SLIDER_RANGES[field]}
        value={value}
        onChange={nextValue =>
          change(draft => setStyleValues(draft, { [field]: nextValue }), field)
        }
        onChangeEnd={endStep}
      />
    </View>
  );
}

export function KeysSection(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="row">
        {strings.editor.keyStyle}
      </AppText>
      <KeyStylePicker />
      <StyleSlider field="cornerRadius" />
      <StyleSlider field="fontSize" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  sliderTitle: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
