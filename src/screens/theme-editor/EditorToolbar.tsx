import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { createRandomThemeStyle } from '../../domain/theme/randomThemeStyle';
import { replaceStyle } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { RADIUS, SPACING } from '../../styles/tokens';
import { ContrastStatus } from './ContrastStatus';
import { useCanUndo, useDraftEditor } from './DraftProvider';

/** A narrower toolbar omits its decorative icons, so that the labels fit. */
const MIN_WIDTH_WITH_ICONS = 330;

export function EditorToolbar({ width }: { width: number }): ReactElement {
  const { change, undo } = useDraftEditor();
  const canUndo = useCanUndo();
  const hasIcons = width >= MIN_WIDTH_WITH_ICONS;
  return (
    <View style={styles.toolbar}>
      <ContrastStatus hasIcon={hasIcons} />
      <IconButton
        icon="arrow-undo-outline"
        fill="card"
        label={strings.editor.undo}
        disabled={!canUndo}
        onPress={undo}
        style={styles.undo}
      />
      <Button
        compact
        variant="secondary"
        icon={hasIcons ? 'shuffle' : undefined}
        label={strings.editor.surprise}
        onPress={() => change(draft => replaceStyle(draft, createRandomThemeStyle(Math.random)))}
        style={styles.surprise}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  undo: { borderRadius: RADIUS.button },
  surprise: { paddingHorizontal: SPACING.md },
});
