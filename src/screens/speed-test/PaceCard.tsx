import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/surfaces';
import { WpmChart } from '../../components/WpmChart';
import type { PaceSample } from '../../domain/typing-test/pace';
import { strings } from '../../localization/strings';

const CHART_HEIGHT = 170;

const { result: text, formatSeconds } = strings.speedTest;

export function PaceCard({ samples }: { samples: readonly PaceSample[] }): ReactElement {
  const wpms = samples.map(sample => sample.wpm);
  const endSamples = samples.filter((_, index) => index === 0 || index === samples.length - 1);
  return (
    <Card>
      <AppText role="heading" variant="row">
        {text.pace}
      </AppText>
      <WpmChart
        label={text.paceChart(Math.min(...wpms), Math.max(...wpms))}
        points={samples.map(({ endSec, wpm }) => ({ x: endSec, wpm }))}
        xLabels={endSamples.map(sample => formatSeconds(sample.endSec))}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
