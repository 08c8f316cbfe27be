import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { NavigationHeader, SectionTitle } from '../../components/headers';
import { ButtonRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';
import { FontCreditRow } from './FontCreditRow';
import { DATA_CREDITS, FONT_CREDITS } from './licenses';

const APP_ICON = require('../../../assets/images/app-icon.png');
const APP_ICON_SIZE = 96;

const text = strings.settings.about;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const openLicense = (licenseId: string): void => navigation.navigate('License', { licenseId });
  return (
    <Screen>
      <NavigationHeader title={text.title} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <View aria-hidden>
            <Image source={APP_ICON} style={styles.icon} />
          </View>
          <AppText role="heading" variant="title" centered>
            {text.appName}
          </AppText>
          <AppText variant="label" color="secondaryText" centered>
            {text.version(version)}
          </AppText>
          <AppText color="secondaryText" centered style={styles.tagline}>
            {text.tagline}
          </AppText>
        </View>
        <SectionTitle title={text.dataSection} />
        <RowGroup>
          {DATA_CREDITS.map(({ licenseId, title, subtitle }) => (
            <ButtonRow
              key={licenseId}
              title={title}
              subtitle={subtitle}
              onPress={() => openLicense(licenseId)}
            />
          ))}
        </RowGroup>
        <View>
          <SectionTitle title={text.fontsSection} />
          <AppText variant="caption" color="secondaryText">
            {text.fontsNote}
          </AppText>
        </View>
        <RowGroup>
          {FONT_CREDITS.map(credit => (
            <FontCreditRow
              key={credit.licenseId}
              credit={credit}
              onPress={() => openLicense(credit.licenseId)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  icon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, marginBottom: SPACING.md },
  tagline: { maxWidth: 260, marginTop: SPACING.sm },
});
