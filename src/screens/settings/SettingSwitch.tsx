import type { ComponentProps, ReactElement } from 'react';

import { SwitchRow } from '../../components/Row';
import type { Settings } from '../../domain/settings/settings';
import { useEditableSetting } from './useEditableSetting';

type SettingSwitchProps = Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onValueChange'> & {
  name: Extract<keyof Settings, `${string}Enabled`>;
};

export function SettingSwitch({ name, ...content }: SettingSwitchProps): ReactElement {
  const [value, saveValue] = useEditableSetting(name);
  return <SwitchRow {...content} value={value} onValueChange={saveValue} />;
}
