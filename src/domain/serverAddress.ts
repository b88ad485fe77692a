const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)(?:\/\S*)?$/;

/** Returns the origin of a typed address or pasted link, with HTTPS by default, or null if it is not one. */
export function parseServerAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  return match && `${match[1] ?? 'https'}://${match[2]}`;
}

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
