export function KeyboardLayoutScreen(): null {
  return null;
}
