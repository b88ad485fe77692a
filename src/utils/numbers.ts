const quantityFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 3 });
const COMMA_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Parses a typed number with a decimal point or comma. Returns null for any other text.
 * "1,250" is 1250 where the device's locale writes thousands that way.
 */
export function parseDecimal(text: string): number | null {
  const signedText = text.trim().replace('−', '-');
  const hasGroupSeparators = COMMA_GROUPED_PATTERN.test(signedText) && formatNumber(1000) === '1,000';
  const normalisedText = hasGroupSeparators ? signedText.replaceAll(',', '') : signedText.replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalisedText) ? Number(normalisedText) : null;
}

export function formatNumber(value: number): string {
  return quantityFormat.format(value);
}

export function formatMoney(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}
