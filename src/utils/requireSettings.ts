export function requireSettings(
  settings: Record<string, string | undefined>,
): void {
  const missing = Object.keys(settings).filter(name => !settings[name]?.trim());
  if (missing.length > 0) {
    throw new Error(`Missing from .env: ${missing.join(', ')}`);
  }
}
