/** A phone has the whole app installed, so launching offline needs no preparation. */
export async function prepareOfflineLaunch(): Promise<void> {}
