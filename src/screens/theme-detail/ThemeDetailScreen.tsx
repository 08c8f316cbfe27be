export function ThemeDetailScreen(): null {
  return null;
}
