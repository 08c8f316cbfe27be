import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentRole } from '../styles/colors';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Card } from './surfaces';

interface EmptyStateProps {
  icon: IconName;
  accent?: AccentRole;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** A card that explains why there is no content, and offers the next step. */
export function EmptyState({
  icon,
  accent,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} accent={accent} size={64} />
      <AppText role="heading" variant="heading" centered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl },
  title: { marginTop: SPACING.sm },
  action: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
