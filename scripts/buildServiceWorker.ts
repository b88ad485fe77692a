/** Adds a service worker to the web export, so that the desktop app launches offline. */
import { generateSW } from 'workbox-build';

async function main(): Promise<void> {
  const { count, warnings } = await generateSW({
    swDest: 'dist/service-worker.js',
    globDirectory: 'dist',
    globPatterns: [
      '*.{html,ico,png,wasm,webmanifest}',
      '_expo/static/js/web/*.js',
      'assets/**/*.{png,ttf,wasm}',
    ],
    // The default ignores assets/node_modules, where the export puts the fonts.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/request\//],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files.`);
}

void main();
