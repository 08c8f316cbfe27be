import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useKeyboardStatus, type KeyboardStatus } from '../../context/keyboardStatus';
import { strings } from '../../localization/strings';

const text = strings.settings;

function describeSetupProblem({ isEnabled, isSelected }: KeyboardStatus): string | undefined {
  if (isEnabled === false) {
    return text.keyboardOff;
  }
  return isSelected === false ? text.keyboardUnselected : undefined;
}

export function HelpSettings(): ReactElement {
  const navigation = useNavigation();
  const status = useKeyboardStatus();
  return (
    <RowGroup>
      <ButtonRow
        icon="compass"
        accent="amber"
        title={text.setupGuide}
        subtitle={describeSetupProblem(status)}
        subtitleColor="warningText"
        onPress={() => navigation.navigate('Setup')}
      />
      <ButtonRow
        icon="information-circle"
        title={text.aboutRow}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
