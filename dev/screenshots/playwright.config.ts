import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig, VIEWPORTS } from '../playwrightConfig';

export default defineConfig(createPlaywrightConfig({ withDemo: true }), {
  testMatch: '*.capture.ts',
  timeout: 240_000,
  projects: Object.values(VIEWPORTS).map((viewport) => ({ name: String(viewport.width), use: { viewport } })),
});
