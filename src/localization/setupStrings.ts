export const setupStrings = {
  title: 'Welcome to Keyhue',
  readyTitle: "You're all set",
  subtitles: {
    ios: "Three steps and it's in every app.",
    android: "Two steps and it's in every app.",
    enabled: 'Keyhue is on. Now switch to it.',
    ready: 'Keyhue is your keyboard in every app.',
  },
  steps: {
    openIosSettings: { title: 'Open Settings', detail: 'Then tap Keyboards' },
    enableOnIos: { title: 'Turn on Keyhue', detail: 'It joins your other keyboards' },
    selectOnIos: { title: 'Hold the globe key', detail: 'Choose Keyhue from the list' },
    enableOnAndroid: { title: 'Turn on Keyhue', detail: 'Find it in the list of keyboards' },
    selectOnAndroid: { title: 'Choose Keyhue', detail: 'Make it your main keyboard' },
  },
  stepLabel: (stepNumber: number, title: string, detail: string, isComplete: boolean) =>
    `Step ${stepNumber}${isComplete ? ', done' : ''}: ${title}. ${detail}`,
  openSettings: 'Open Settings',
  openSettingsError: {
    title: "Couldn't open Settings",
    detail: "Open your phone's Settings app and look for Keyboards.",
  },
  chooseKeyboard: 'Choose keyboard',
  chooseKeyboardError: {
    title: "Couldn't show your keyboards",
    detail: 'Tap a text field, then the small keyboard icon.',
  },
  notes: {
    ios: {
      title: 'Full access is optional',
      subtitle: 'It unlocks only sounds and haptics. What you type never leaves your phone.',
    },
    android: {
      title: "About Android's warning",
      subtitle:
        'Android says every keyboard could collect what you type. Keyhue keeps nothing, and has no internet access.',
    },
  },
  testField: 'Test it here',
  testFieldHint: 'What you type here is never saved',
  done: 'Done',
  unsavedDetail: 'This guide may show again next time.',
  banner: {
    title: 'Keyhue is off',
    message: 'Turn it on to type with it.',
    actionLabel: 'Set up',
  },
};
