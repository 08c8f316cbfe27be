const formatWpm = (wpm: number): string => wpm.toFixed(1);
const formatSeconds = (seconds: number): string => `${Number(seconds.toFixed(1))} s`;

export const speedTestStrings = {
  title: 'Speed test',
  wpmUnit: 'WPM',
  accuracy: 'Accuracy',
  noValue: '–',
  formatWpm,
  formatSeconds,
  formatWpmWithUnit: (wpm: number): string => `${formatWpm(wpm)} WPM`,
  formatAccuracy: (accuracy: number): string => `${accuracy === 100 ? 100 : accuracy.toFixed(1)}%`,
  formatPercent: (percent: number): string => `${Math.floor(percent)}%`,
  start: {
    heading: 'How fast do you type?',
    subheading: 'Your first letter starts the clock.',
    duration: 'Test length',
    best: (durationSec: number): string => `Your best at ${formatSeconds(durationSec)}:`,
    noBest: (durationSec: number): string => `No best at ${formatSeconds(durationSec)} yet`,
    action: 'Start',
    recentTitle: (count: number): string => ['Last test', 'Last two'][count - 1] ?? 'Last three',
    firstTime: {
      title: 'How it works',
      copyTitle: 'Copy a short story',
      copyDetail: 'Use any keyboard you like.',
      slipTitle: 'Keep going after a slip',
      slipDetail: 'One typo costs only itself.',
      privacyTitle: 'Only your score is kept',
      privacyDetail: 'What you type is never saved.',
    },
  },
  run: {
    close: 'Close',
    restart: 'Restart',
    field: 'Type the passage',
    timeLeft: (seconds: number): string => `${seconds} seconds left`,
    unfocused: 'Tap here to type',
    pasteRejected: "Pasting doesn't count",
    cancelled: 'Test cancelled',
    cancelledDetail: 'You left the app, so it was not saved.',
    nothingTyped: 'Nothing typed, so nothing saved',
  },
  result: {
    title: 'Result',
    done: 'Done',
    personalBest: 'New personal best',
    wordsPerMinute: 'words per minute',
    time: 'Time',
    consistency: 'Consistency',
    pace: 'Your pace',
    paceChart: (minWpm: number, maxWpm: number): string =>
      `Chart of your pace, between ${Math.round(minWpm)} and ${Math.round(maxWpm)} words per minute`,
    history: 'History',
    retrySave: 'Retry',
  },
  feedback: {
    accuracySuffix: '— slow down for accuracy',
    lowAccuracyRemarks: [
      'Some of those words are new to science.',
      'Your thumbs got there before the spelling did.',
      'A bold retelling of the original.',
    ],
    bands: {
      warmingUp: {
        title: 'Warming up',
        remarks: [
          'Every letter got your personal attention.',
          'The tortoise won in the end, remember.',
          'You took the scenic route.',
        ],
      },
      steady: {
        title: 'Steady typist',
        remarks: [
          'Smooth as a Sunday bike ride.',
          'No rush, no fuss, no spilled tea.',
          'Your thumbs have found their stride.',
        ],
      },
      quick: {
        title: 'Quick fingers',
        remarks: [
          "The group chat doesn't stand a chance.",
          'Your thumbs have clearly been training.',
          'Somewhere, a pen just gave up.',
        ],
      },
      demon: {
        title: 'Speed demon',
        remarks: [
          'Please let the screen cool before the next go.',
          'The space bar has asked for a day off.',
          'That was very nearly a speeding ticket.',
        ],
      },
      legend: {
        title: 'Keyboard legend',
        remarks: [
          'The keys will tell their grandchildren about this.',
          'We counted twice. You do have only two thumbs?',
          'The passage could barely keep up.',
        ],
      },
    },
  },
};
