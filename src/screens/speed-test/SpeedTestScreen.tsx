export function SpeedTestScreen(): null {
  return null;
}
