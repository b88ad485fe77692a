/** Caches the app's files, and asks the browser not to evict unsent changes under storage pressure. */
export async function prepareOfflineLaunch(): Promise<void> {
  // Only the exported app has a service worker.
  if (!__DEV__ && 'serviceWorker' in navigator) await navigator.serviceWorker.register('/service-worker.js');
  await navigator.storage?.persist();
}
