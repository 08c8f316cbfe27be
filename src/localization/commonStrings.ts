export const commonStrings = {
  back: 'Back',
  cancel: 'Cancel',
  delete: 'Delete',
  ok: 'OK',
  tryAgain: 'Try again',
  tabs: { Themes: 'Themes', SpeedTest: 'Speed test', History: 'History', Settings: 'Settings' },
  keyStyles: { flat: 'Flat', raised: 'Raised', outline: 'Outline', glow: 'Glow' },
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved themes and results are safe, and your keyboard still works.',
  crashAction: 'Back to Themes',
};

export const storageStrings = {
  saveError: "Couldn't save, try again",
  writeFailureCauses: {
    disk_full: 'Your phone is out of space. Free some up first.',
    newer_version: 'Your data is from a newer Keyhue. Update the app first.',
  },
  readErrorTitle: "Couldn't open your data",
  readErrorMessage:
    'Nothing has been changed or deleted. If this keeps happening, restart your phone.',
  notices: {
    damaged: {
      titles: {
        themes: 'Some of your themes were damaged',
        results: 'Some of your results were damaged',
        settings: 'Some of your settings were damaged',
      },
      message: 'Keyhue kept everything it could read, and keeps a copy of the original.',
    },
    newer: {
      titles: {
        themes: 'Your themes are from a newer Keyhue',
        results: 'Your results are from a newer Keyhue',
        settings: 'Your settings are from a newer Keyhue',
      },
      message: 'They are safe. Update the app to change them.',
    },
  },
};
