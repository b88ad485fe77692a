import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig, VIEWPORTS } from '../playwrightConfig';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export default defineConfig(createPlaywrightConfig({ withDemo: true }), {
  testMatch: '*.capture.ts',
  timeout: 240_000,
  projects: Object.values(VIEWPORTS).flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
