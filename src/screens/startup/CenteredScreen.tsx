import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenScrollView } from '../../components/Screen';

export function CenteredScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: 420 },
});
