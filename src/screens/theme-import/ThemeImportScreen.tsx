export function ThemeImportScreen(): null {
  return null;
}
