export function TestRunScreen(): null {
  return null;
}
