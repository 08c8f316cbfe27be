const formatCount = (count: number): string => count.toLocaleString('en-GB');

export const historyStrings = {
  title: 'History',
  today: 'Today',
  yesterday: 'Yesterday',
  best: 'Best',
  average: 'Average',
  formatCountLabel: (count: number): string => (count === 1 ? 'Test' : 'Tests'),
  formatCount,
  filter: 'Filter by test length',
  allDurations: 'All',
  resultDetail: (accuracy: string, duration: string): string =>
    `${accuracy} accuracy · ${duration}`,
  personalBest: 'personal best',
  chart: (count: number): string =>
    `Chart of words per minute over ${formatCount(count)} ${count === 1 ? 'test' : 'tests'}`,
  chartHint: 'Tap a point to see its result',
  sampledChartHint: 'Your overall trend. Tap it to see a result',
  noMatchTitle: (duration: string): string => `No ${duration} tests yet`,
  noMatchMessage: 'Take one and it will show up here.',
  deleted: 'Result deleted',
  undo: 'Undo',
  clearAll: 'Clear all',
  clearTitle: (count: number): string =>
    count === 1 ? 'Delete your 1 result?' : `Delete all ${formatCount(count)} results?`,
  clearMessage: "This clears every test length, and your personal bests. It can't be undone.",
  clearConfirm: 'Delete all',
  emptyTitle: 'No results yet',
  emptyMessage: 'Your scores will gather here, with a chart of how your speed grows.',
  emptyAction: 'Take your first test',
  readErrorTitle: "Couldn't open your results",
};
