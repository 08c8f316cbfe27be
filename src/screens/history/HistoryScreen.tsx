import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScreenTitle } from '../../components/headers';
import { ResultsErrorState } from '../../components/ResultsErrorState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StorageNoticeBanner } from '../../components/StorageNoticeBanner';
import { useResults } from '../../hooks/useResults';
import { strings } from '../../localization/strings';
import type { TabParamList } from '../../navigation/routes';
import { ResultList } from './ResultList';

const text = strings.history;

export function HistoryScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'History'>): ReactElement {
  const { results, hasReadFailed, retry } = useResults();
  return (
    <Screen>
      {results && results.length > 0 ? (
        <ResultList results={results} />
      ) : (
        <ScreenScrollView>
          <ScreenTitle title={text.title} />
          <StorageNoticeBanner />
          {results && (
            <EmptyState
              icon="stats-chart"
              title={text.emptyTitle}
              message={text.emptyMessage}
              actionLabel={text.emptyAction}
              onAction={() => navigation.navigate('SpeedTest', undefined, { merge: true })}
            />
          )}
          {hasReadFailed && <ResultsErrorState onRetry={retry} />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
