import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './dev/playwrightConfig';

// Edit counts and due dates change at the site's midnight, so a run must not cross it.
const utcHour = new Date().getUTCHours();
process.env.E2E_TIMEZONE ??= utcHour >= 22 ? 'Asia/Tokyo' : 'Europe/London';

export default defineConfig(createPlaywrightConfig({ withDemo: false }), { testDir: 'e2e' });
