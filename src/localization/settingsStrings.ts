function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

const backupStrings = {
  backUp: 'Back up',
  backUpDetail: 'Themes, results and preferences',
  backedUp: 'Backup shared',
  backedUpDetail: (themeCount: number, resultCount: number) =>
    `${formatCount(themeCount, 'theme')}, ${formatCount(resultCount, 'result')} and your preferences`,
  backUpError: {
    title: "Couldn't make a backup",
    detail: 'Check that your phone has free space, then try again.',
  },
  restore: 'Restore',
  restoreDetail: 'From a backup file',
  fileErrors: (maxSizeMb: number) => ({
    not_a_backup: {
      title: "That file isn't a Keyhue backup",
      detail: 'Choose the .json file that Back up made.',
    },
    newer_version: {
      title: 'That backup is from a newer Keyhue',
      detail: 'Update the app, then restore it.',
    },
    damaged: {
      title: 'That backup is damaged or incomplete',
      detail: 'Nothing was changed. Try another copy of it.',
    },
    too_large: {
      title: `That file is over ${maxSizeMb} MB`,
      detail: 'It is too big to be a Keyhue backup.',
    },
    unreadable: {
      title: "Couldn't open that file",
      detail: 'Save a copy of it on this phone, then try again.',
    },
  }),
};

const restoreSummaryStrings = {
  restoredTitle: 'Backup restored',
  unchangedTitle: 'Nothing new to restore',
  subtitle: (date: string | null) => `${date ? `From ${date}.\n` : ''}Nothing was deleted.`,
  restoredSection: 'Restored',
  skippedSection: 'Skipped',
  done: 'Done',
  lines: {
    addedThemes: (count: number) => ({ title: `${formatCount(count, 'theme')} added` }),
    updatedThemes: (count: number) => ({
      title: `${formatCount(count, 'theme')} updated`,
      subtitle: 'The backup had a newer edit',
    }),
    renamedThemes: (count: number) => ({
      title: `${formatCount(count, 'name')} numbered`,
      subtitle: 'Already used by another theme',
    }),
    repairedThemes: (count: number) => ({
      title: `${formatCount(count, 'font')} replaced`,
      subtitle: 'Not in Keyhue, so Inter is used',
    }),
    addedResults: (count: number) => ({ title: `${formatCount(count, 'result')} added` }),
    restoredPreferences: (count: number) => ({ title: `${formatCount(count, 'preference')} set` }),
    unchangedThemes: (count: number) => ({
      title: formatCount(count, 'theme'),
      subtitle: 'Already on this phone',
    }),
    outdatedThemes: (count: number) => ({
      title: formatCount(count, 'older theme'),
      subtitle: 'This phone has a newer edit',
    }),
    unchangedResults: (count: number) => ({
      title: formatCount(count, 'result'),
      subtitle: 'Already on this phone',
    }),
    keptPreferences: (count: number) => ({
      title: formatCount(count, 'preference'),
      subtitle: 'Kept as you chose on this phone',
    }),
    invalidEntries: (count: number) => ({
      title: formatCount(count, 'damaged item'),
      subtitle: "Couldn't be read from the file",
    }),
  },
};

const aboutStrings = {
  title: 'About',
  appName: 'Keyhue',
  version: (version: string) => `Version ${version}`,
  tagline: 'A colourful keyboard that keeps your words to itself.',
  fontsSection: 'Fonts',
  fontsNote: 'All under the SIL Open Font License',
  dataSection: 'Icons and data',
  credits: {
    Emoji: { title: 'Unicode and Emojibase', subtitle: 'Emoji and their names' },
    WordFrequencies: { title: 'SUBTLEX-US', subtitle: 'Word counts for smart key targets' },
    Ionicons: { title: 'Ionicons', subtitle: 'Icons' },
  },
};

export const settingsStrings = {
  title: 'Settings',

  feedbackSection: 'Sound and touch',
  sounds: 'Key sounds',
  haptics: 'Haptics',
  needsFullAccess: 'Needs full access',
  soundsDetail: 'A click on each key',
  hapticsDetail: 'A tap you can feel',
  fullAccess: 'Full access',
  fullAccessDetected: 'Detected',
  fullAccessNotDetected: 'Not detected',

  keyboardSection: 'Keyboard',
  previewLabel: 'Preview of your keyboard',
  layout: 'Layout',
  layouts: {
    qwerty: { title: 'QWERTY', subtitle: 'The standard English layout' },
    azerty: { title: 'AZERTY', subtitle: 'Used in France and Belgium' },
    qwertz: { title: 'QWERTZ', subtitle: 'Used in Central Europe' },
    dvorak: { title: 'Dvorak', subtitle: 'Vowels together on the left' },
    colemak: { title: 'Colemak', subtitle: 'Common letters in the middle row' },
  },
  numberRow: 'Number row',
  height: 'Height',
  heights: { short: 'Short', medium: 'Medium', tall: 'Tall' },

  typingSection: 'Typing',
  smartKeyTargets: 'Smart key targets',
  smartKeyTargetsDetail: 'Forgives near misses',
  smartKeyTargetsUnavailable: 'Only on English layouts',
  keyPopups: 'Key popups',
  keyPopupsDetail: 'Shows the key you press',
  autoCapitalization: 'Automatic capitals',
  autoCapitalizationDetail: 'Starts each sentence',
  doubleSpacePeriod: 'Quick full stop',
  doubleSpacePeriodDetail: 'Tap space twice',

  privacySection: 'Privacy',
  typingPrivacy: {
    title: 'Nothing you type is kept',
    subtitle: 'Keyhue has no account, no tracking and no internet connection.',
  },
  storagePrivacy: {
    title: 'Your data stays with you',
    subtitle: 'Cloud backup is off for Keyhue. Use Back up below to move to a new phone.',
  },

  dataSection: 'Your data',
  backup: backupStrings,
  restoreSummary: restoreSummaryStrings,
  reset: {
    action: 'Reset custom themes',
    detail: (count: number) =>
      count === 0 ? 'You have none' : `Deletes ${formatCount(count, 'theme')}`,
    title: 'Reset custom themes?',
    message: (count: number, isActiveThemeCustom: boolean) =>
      `This deletes your ${formatCount(count, 'custom theme')} and can't be undone.` +
      (isActiveThemeCustom ? ' Your keyboard goes back to Minimal.' : ''),
    confirm: (count: number) => `Delete ${formatCount(count, 'theme')}`,
    success: (count: number) => `${formatCount(count, 'theme')} deleted`,
  },

  helpSection: 'Help',
  setupGuide: 'Setup guide',
  keyboardOff: 'Keyhue is turned off',
  keyboardUnselected: 'Another keyboard is in use',
  aboutRow: 'About Keyhue',
  about: aboutStrings,
};
