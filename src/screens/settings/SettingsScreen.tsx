import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { ScreenTitle, SectionTitle } from '../../components/headers';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { strings } from '../../localization/strings';
import { DataSettings } from './DataSettings';
import { FeedbackSettings } from './FeedbackSettings';
import { HelpSettings } from './HelpSettings';
import { KeyboardSettings } from './KeyboardSettings';
import { TypingSettings } from './TypingSettings';

const text = strings.settings;

export function SettingsScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <ScreenScrollView ref={scrollViewRef}>
        <ScreenTitle title={text.title} />
        <SectionTitle title={text.feedbackSection} />
        <FeedbackSettings />
        <SectionTitle title={text.keyboardSection} />
        <KeyboardSettings />
        <SectionTitle title={text.typingSection} />
        <TypingSettings />
        <SectionTitle title={text.privacySection} />
        <RowGroup>
          <Row icon="shield-checkmark" accent="green" {...text.typingPrivacy} />
          <Row icon="cloud-offline" accent="teal" {...text.storagePrivacy} />
        </RowGroup>
        <SectionTitle title={text.dataSection} />
        <DataSettings />
        <SectionTitle title={text.helpSection} />
        <HelpSettings />
      </ScreenScrollView>
    </Screen>
  );
}
