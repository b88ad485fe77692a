import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './dev/playwrightConfig';

export default defineConfig(createPlaywrightConfig({ withDemo: false }), { testDir: 'e2e' });
