import type { ReactNode } from 'react';

/** The web app always uses the server that served it. */
export function ServerAddressPrompt(): ReactNode {
  return null;
}
