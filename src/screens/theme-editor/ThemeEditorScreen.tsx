export function ThemeEditorScreen(): null {
  return null;
}
