const quantityFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 3 });

/** Parses a typed number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalisedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalisedText) ? Number(normalisedText) : null;
}

export function formatNumber(value: number): string {
  return quantityFormat.format(value);
}

export function formatMoney(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}
