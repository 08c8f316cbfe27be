import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NavigationHeader, SectionTitle } from '../../components/headers';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Card } from '../../components/surfaces';
import { strings } from '../../localization/strings';
import type { RootScreenProps } from '../../navigation/routes';
import type { RestoreCounts } from '../../storage/backup/backupOperations';
import type { AccentRole } from '../../styles/colors';
import { SPACING } from '../../styles/tokens';

const text = strings.settings.restoreSummary;

interface SummaryLine {
  name: keyof RestoreCounts;
  icon: IconName;
  accent: AccentRole;
}

const RESTORED_LINES: SummaryLine[] = [
  { name: 'addedThemes', icon: 'color-palette', accent: 'pink' },
  { name: 'updatedThemes', icon: 'sync', accent: 'pink' },
  { name: 'renamedThemes', icon: 'pricetag', accent: 'amber' },
  { name: 'repairedThemes', icon: 'text', accent: 'amber' },
  { name: 'addedResults', icon: 'stats-chart', accent: 'blue' },
  { name: 'restoredPreferences', icon: 'options', accent: 'violet' },
];

const SKIPPED_LINES: SummaryLine[] = [
  { name: 'invalidEntries', icon: 'alert-circle', accent: 'destructive' },
  { name: 'outdatedThemes', icon: 'time', accent: 'amber' },
  { name: 'unchangedThemes', icon: 'color-palette', accent: 'pink' },
  { name: 'unchangedResults', icon: 'stats-chart', accent: 'blue' },
  { name: 'keptPreferences', icon: 'options', accent: 'violet' },
];

interface SummarySectionProps {
  title: string;
  lines: SummaryLine[];
  counts: RestoreCounts;
}

function SummarySection({ title, lines, counts }: SummarySectionProps): ReactElement | null {
  const nonzeroLines = lines.filter(({ name }) => counts[name] > 0);
  if (nonzeroLines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {nonzeroLines.map(({ name, icon, accent }) => (
          <Row key={name} icon={icon} accent={accent} {...text.lines[name](counts[name])} />
        ))}
      </RowGroup>
    </>
  );
}

export function RestoreSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'RestoreSummary'>): ReactElement {
  const { backupCreatedAt, counts } = route.params;
  const hasChanges = RESTORED_LINES.some(({ name }) => counts[name] > 0);
  return (
    <Screen>
      <NavigationHeader
        title={strings.settings.backup.restore}
        leading={null}
        trailing={<Button compact label={text.done} onPress={() => navigation.goBack()} />}
      />
      <ScreenScrollView>
        <Card style={styles.header}>
          <IconTile
            icon={hasChanges ? 'checkmark-circle' : 'information-circle'}
            accent={hasChanges ? 'green' : 'blue'}
            size={64}
          />
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" centered>
              {hasChanges ? text.restoredTitle : text.unchangedTitle}
            </AppText>
            <AppText color="secondaryText" centered>
              {text.subtitle(backupCreatedAt && format(backupCreatedAt, 'd MMM yyyy'))}
            </AppText>
          </View>
        </Card>
        <SummarySection title={text.restoredSection} lines={RESTORED_LINES} counts={counts} />
        <SummarySection title={text.skippedSection} lines={SKIPPED_LINES} counts={counts} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  titles: { gap: SPACING.xs },
});
