import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Theme } from '../../domain/theme/theme';
import { strings } from '../../localization/strings';
import { CARD_GAP } from '../../styles/tokens';
import { ApplyButton } from './ApplyButton';

export function ThemeActions({ theme }: { theme: Theme }): ReactElement {
  const navigation = useNavigation();
  const openEditor = (mode: 'edit' | 'duplicate'): void =>
    navigation.navigate('ThemeEditor', { mode, themeId: theme.id });
  return (
    <>
      <ApplyButton themeId={theme.id} />
      <View style={styles.row}>
        {!theme.builtIn && (
          <Button
            variant="secondary"
            icon="create-outline"
            label={strings.themeDetail.edit}
            onPress={() => openEditor('edit')}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          icon="copy-outline"
          label={strings.themeDetail.duplicate}
          onPress={() => openEditor('duplicate')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1, paddingHorizontal: CARD_GAP },
});
