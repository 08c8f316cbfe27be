import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import styled from 'styled-components/native/core';

import { CARD_SHADOW, RADIUS, SPACING } from '../styles/tokens';

export const Page = styled(View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

/** A card without padding, for rows that reach its edges. */
export const CardSurface = styled(View)`
  background-color: ${({ theme }) => theme.colors.card};
  border-radius: ${RADIUS.card}px;
  box-shadow: ${CARD_SHADOW};
`;

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <CardSurface {...viewProps} style={[styles.card, style]} />;
}

export const Divider = styled(View)`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
