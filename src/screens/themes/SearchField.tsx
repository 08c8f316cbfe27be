import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CardSurface } from '../../components/surfaces';
import { strings } from '../../localization/strings';
import { SPACING } from '../../styles/tokens';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  return (
    <CardSurface style={styles.field}>
      <Icon name="search" color="secondaryText" size={18} />
      <AppTextInput
        aria-label={strings.themes.search}
        placeholder={strings.themes.search}
        value={query}
        onChangeText={onChangeQuery}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={strings.themes.clearSearch}
          onPress={() => onChangeQuery('')}
        />
      )}
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.lg },
  input: { flex: 1 },
});
