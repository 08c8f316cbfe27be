import type { ReactElement } from 'react';

import layouts from '../../../keyboards/layouts.json';
import { RowGroup } from '../../components/RowGroup';
import { useSetting } from '../../hooks/useSetting';
import { strings } from '../../localization/strings';
import { SettingSwitch } from './SettingSwitch';

const text = strings.settings;

export function TypingSettings(): ReactElement {
  const { isEnglish } = layouts[useSetting('layoutId')];
  return (
    <RowGroup>
      <SettingSwitch
        name="adaptiveHitTestingEnabled"
        icon="locate"
        accent="pink"
        title={text.smartKeyTargets}
        subtitle={isEnglish ? text.smartKeyTargetsDetail : text.smartKeyTargetsUnavailable}
        subtitleColor={isEnglish ? 'secondaryText' : 'warningText'}
      />
      <SettingSwitch
        name="keyPopupsEnabled"
        icon="chatbox"
        accent="amber"
        title={text.keyPopups}
        subtitle={text.keyPopupsDetail}
      />
      <SettingSwitch
        name="autoCapitalizationEnabled"
        icon="text"
        title={text.autoCapitalization}
        subtitle={text.autoCapitalizationDetail}
      />
      <SettingSwitch
        name="doubleSpacePeriodEnabled"
        icon="flash"
        accent="teal"
        title={text.doubleSpacePeriod}
        subtitle={text.doubleSpacePeriodDetail}
      />
    </RowGroup>
  );
}
