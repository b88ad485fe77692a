import type { Asset } from '../../types/api';

/** What a label or a barcode says. `orgId` is absent for a plain barcode and for a typed code. */
export type ScannedCode = { orgId?: string; code: string };

const SCAN_LINK_PATTERN = /^tappet:\/\/scan\/?\?/i;

/** Derives a short code from an asset's id, as the server does. */
export function deriveCode(assetId: string): string {
  return `${assetId.slice(0, 4)}-${assetId.slice(4, 8)}`.toUpperCase();
}

export function buildScanLink({ orgId, code }: Pick<Asset, 'orgId' | 'code'>): string {
  return `tappet://scan?orgId=${orgId}&code=${encodeURIComponent(code)}`;
}

/** Reads a label's link. Any other text is taken as the code itself. */
export function parseScannedText(text: string): ScannedCode {
  const trimmedText = text.trim();
  if (!SCAN_LINK_PATTERN.test(trimmedText)) return { code: trimmedText };
  const parameters = new URLSearchParams(trimmedText.replace(SCAN_LINK_PATTERN, ''));
  return { orgId: parameters.get('orgId') ?? '', code: parameters.get('code') ?? '' };
}

function normaliseCode(code: string): string {
  return code.trim().normalize('NFC').toLowerCase();
}

/** Finds the asset with exactly this code, or else one whose current or previous code differs only in case. */
export function findAssetByCode(assets: Asset[], code: string): Asset | undefined {
  const normalisedCode = normaliseCode(code);
  const isMatch = (candidate: string): boolean => normaliseCode(candidate) === normalisedCode;
  return (
    assets.find((asset) => asset.code === code) ??
    assets.find((asset) => isMatch(asset.code)) ??
    assets.find((asset) => asset.previousCodes.some(isMatch))
  );
}

export function findScannedAsset(assets: Asset[], { orgId, code }: ScannedCode): Asset | undefined {
  const asset = findAssetByCode(assets, code);
  return orgId === undefined || orgId === asset?.orgId ? asset : undefined;
}
