import type { ReactNode } from 'react';

import { InlineCamera } from './InlineCamera';
import type { FieldBinding } from '../../hooks/useForm';
import type { MediaFile } from '../../types/media';
import { PhotoStrip } from '../media/PhotoStrip';
import { FieldFrame } from '../ui/fields/FieldFrame';

export function ReportPhotosField({ value: photos, onChange }: FieldBinding<MediaFile[]>): ReactNode {
  const strip = (
    <PhotoStrip
      photos={photos}
      onAdd={(files) => onChange([...photos, ...files])}
      onDelete={(id) => onChange(photos.filter((photo) => photo.id !== id))}
    />
  );
  return (
    <FieldFrame label="Photos">
      <InlineCamera
        isEnabled={photos.length === 0}
        onCapture={(photo) => onChange([photo])}
        fallback={strip}
      />
    </FieldFrame>
  );
}
