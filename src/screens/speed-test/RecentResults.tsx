import type { ReactElement } from 'react';

import { SectionTitle } from '../../components/headers';
import { ResultRow } from '../../components/ResultRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { TestResult } from '../../domain/typing-test/testResult';
import { useToday } from '../../hooks/useToday';
import { strings } from '../../localization/strings';

const RECENT_RESULT_COUNT = 3;

const { firstTime, recentTitle } = strings.speedTest.start;

function FirstTimeGuide(): ReactElement {
  return (
    <>
      <SectionTitle title={firstTime.title} />
      <RowGroup>
        <Row
          icon="book"
          accent="violet"
          title={firstTime.copyTitle}
          subtitle={firstTime.copyDetail}
        />
        <Row
          icon="flash"
          accent="amber"
          title={firstTime.slipTitle}
          subtitle={firstTime.slipDetail}
        />
        <Row
          icon="lock-closed"
          accent="green"
          title={firstTime.privacyTitle}
          subtitle={firstTime.privacyDetail}
        />
      </RowGroup>
    </>
  );
}

interface RecentResultsProps {
  /** Newest first. */
  results: readonly TestResult[];
  bestResult: TestResult | undefined;
}

export function RecentResults({ results, bestResult }: RecentResultsProps): ReactElement {
  const todayMs = useToday();
  if (results.length === 0) {
    return <FirstTimeGuide />;
  }
  const recentResults = results.slice(0, RECENT_RESULT_COUNT);
  return (
    <>
      <SectionTitle title={recentTitle(recentResults.length)} />
      <RowGroup>
        {recentResults.map(result => (
          <ResultRow
            key={result.id}
            result={result}
            todayMs={todayMs}
            isBest={result === bestResult}
          />
        ))}
      </RowGroup>
    </>
  );
}
