import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useKeyboardStatus } from '../../context/keyboardStatus';
import { useServices } from '../../context/services';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';
import { SettingSwitch } from './SettingSwitch';

const text = strings.settings;

export function FeedbackSettings(): ReactElement {
  const { hasFullAccess } = useKeyboardStatus();
  const { openSettings } = useSystemSettings();
  // Android has no such permission.
  const requiresFullAccess = useServices().platform === 'ios';
  const isBlocked = requiresFullAccess && !hasFullAccess;
  const subtitleColor = isBlocked ? 'warningText' : 'secondaryText';
  return (
    <RowGroup>
      <SettingSwitch
        name="soundsEnabled"
        icon="volume-high"
        title={text.sounds}
        subtitle={isBlocked ? text.needsFullAccess : text.soundsDetail}
        subtitleColor={subtitleColor}
      />
      <SettingSwitch
        name="hapticsEnabled"
        icon="pulse"
        accent="violet"
        title={text.haptics}
        subtitle={isBlocked ? text.needsFullAccess : text.hapticsDetail}
        subtitleColor={subtitleColor}
      />
      {requiresFullAccess && (
        <Row
          icon="key"
          accent={hasFullAccess ? 'green' : 'amber'}
          title={text.fullAccess}
          subtitle={hasFullAccess ? text.fullAccessDetected : text.fullAccessNotDetected}
          subtitleColor={hasFullAccess ? 'correct' : 'secondaryText'}
        >
          <Button
            compact
            variant="plain"
            label={strings.setup.openSettings}
            onPress={openSettings}
            style={styles.link}
          />
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the row's padding, so that all rows have one height.
  link: { maxWidth: '45%', marginVertical: -SPACING.xs },
});
