import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { NavigationHeader } from '../../components/headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Card } from '../../components/surfaces';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';
import { CREDITS, getLicenseParagraphs } from './licenses';

/** Matches a short paragraph that starts with a word in capitals, such as "PREAMBLE". */
const HEADING_PATTERN = /^[A-Z]{3,}\b.{0,55}$/;

export function LicenseScreen({ route }: RootScreenProps<'License'>): ReactElement {
  const { licenseId } = route.params;
  const title = CREDITS.find(credit => credit.licenseId === licenseId)?.title ?? licenseId;
  return (
    <Screen>
      <NavigationHeader title={title} />
      {/* Focusable, so that a hardware keyboard can scroll text that has no controls. */}
      <ScreenScrollView tabIndex={0}>
        <Card style={styles.card}>
          {getLicenseParagraphs(licenseId).map((paragraph, index) => {
            const isHeading = HEADING_PATTERN.test(paragraph);
            return (
              <AppText
                key={index}
                selectable
                role={isHeading ? 'heading' : undefined}
                variant={isHeading ? 'label' : 'body'}
                color={isHeading || index === 0 ? 'text' : 'secondaryText'}
              >
                {paragraph}
              </AppText>
            );
          })}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.xs },
});
