export function LicenseScreen(): null {
  return null;
}
