import type { ReactElement } from 'react';

import { Stat, StatRow } from '../../components/Stat';
import { Card } from '../../components/surfaces';
import { strings } from '../../localization/strings';

const text = strings.history;

interface SummaryCardProps {
  bestWpm: number | undefined;
  averageWpm: number | undefined;
  resultCount: number;
}

function formatOptionalWpm(wpm: number | undefined): string {
  return wpm === undefined ? strings.speedTest.noValue : strings.speedTest.formatWpm(wpm);
}

export function SummaryCard({ bestWpm, averageWpm, resultCount }: SummaryCardProps): ReactElement {
  return (
    <Card>
      <StatRow>
        <Stat label={text.best} value={formatOptionalWpm(bestWpm)} />
        <Stat label={text.average} value={formatOptionalWpm(averageWpm)} />
        <Stat label={text.formatCountLabel(resultCount)} value={text.formatCount(resultCount)} />
      </StatRow>
    </Card>
  );
}
