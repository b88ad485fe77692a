import type { ReactNode } from 'react';

import type { Upload } from '../../hooks/media/useUploads';
import type { Tone } from '../../theme/palettes';
import { Badge } from '../ui/Badge';

const TONES: Record<Upload['state'], Tone> = {
  waiting: 'grey',
  sending: 'blue',
  failed: 'amber',
  rejected: 'red',
};

export function formatUploadState({ state, progress }: Upload): string {
  if (state === 'sending') return `${Math.round(progress * 100)}%`;
  return state === 'waiting' ? 'Pending' : 'Failed';
}

export function UploadBadge({ upload }: { upload: Upload | undefined }): ReactNode {
  return upload && <Badge label={formatUploadState(upload)} tone={TONES[upload.state]} />;
}
