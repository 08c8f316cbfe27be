export const themesStrings = {
  title: 'Themes',
  newTheme: 'New theme',
  import: 'Import',
  myThemes: 'My themes',
  builtIn: 'Built-in',
  emptyTitle: 'No custom themes yet',
  createTheme: 'Create theme',
  search: 'Search my themes',
  clearSearch: 'Clear search',
  formatNoMatches: (query: string): string => `None of your themes is called “${query}”.`,
  formatCardLabel: (name: string, fontName: string, isActive: boolean): string =>
    `${name}, ${fontName}${isActive ? ', active' : ''}`,
};

export const themeDetailStrings = {
  formatSummary: (isBuiltIn: boolean, fontName: string, keyStyleName: string): string =>
    `${isBuiltIn ? 'Built-in' : 'My theme'} · ${fontName} · ${keyStyleName} keys`,
  apply: 'Apply',
  applied: 'Applied',
  duplicate: 'Duplicate & edit',
  edit: 'Edit',
  share: 'Share',
  shareError: "Couldn't open sharing, try again",
  tryIt: 'Try it out',
  tryItPlaceholder: 'Tap the keys to type',
  clearText: 'Clear text',
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: "This can't be undone.",
  deleteActiveMessage: "Your keyboard will go back to Minimal. This can't be undone.",
  deleteTheme: 'Delete theme',
  deleted: 'Theme deleted',
};
