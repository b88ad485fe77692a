/** Returns the timezone of the browser and of the sites that Playwright tests create. */
export function getTestTimezone(): string {
  return process.env.E2E_TIMEZONE ?? 'Europe/London';
}
