import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { measureReadability } from '../../domain/theme/readability';
import { fixContrast } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { useColors } from '../../styles/appTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { useDraftEditor } from './DraftProvider';

const LEVEL_ICONS = {
  low: { name: 'warning', color: 'warningText' },
  medium: { name: 'checkmark-circle-outline', color: 'text' },
  high: { name: 'checkmark-circle', color: 'correct' },
} as const;

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, tabular: true };

/** The live contrast ratio. A low one becomes a warning of the same size that fixes it when tapped. */
export function ContrastStatus({ hasIcon }: { hasIcon: boolean }): ReactElement {
  const colors = useColors();
  const { form, change } = useDraftEditor();
  const { level, ratio } = useWatch({
    control: form.control,
    name: 'style',
    compute: measureReadability,
  });
  const ratioText = strings.editor.formatRatio(ratio);
  const icon = hasIcon && <Icon {...LEVEL_ICONS[level]} />;
  const title = (
    <AppText {...TEXT_PROPS} variant="label" color={LEVEL_ICONS[level].color}>
      {strings.editor.readability[level]}
    </AppText>
  );

  if (level === 'low') {
    return (
      <Touchable
        aria-label={strings.editor.formatFixContrastLabel(ratioText)}
        onPress={() => change(fixContrast)}
        style={[styles.status, styles.warning, { backgroundColor: colors.warningFill }]}
      >
        {icon}
        <View style={styles.text}>
          {title}
          <AppText {...TEXT_PROPS} variant="caption" color="warningText">
            {`${ratioText} · `}
            <AppText {...TEXT_PROPS} variant="caption" color="warningText" style={styles.action}>
              {strings.editor.fixContrast}
            </AppText>
          </AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.status}>
      {icon}
      <View style={styles.text}>
        {title}
        <AppText {...TEXT_PROPS} variant="caption" color="secondaryText">
          {strings.editor.formatContrast(ratioText)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  warning: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
  text: { flex: 1 },
  action: { fontFamily: FONT_FAMILY.semiBold, textDecorationLine: 'underline' },
});
