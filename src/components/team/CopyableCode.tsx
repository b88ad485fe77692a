import type { ReactNode } from 'react';

import { useCopyText } from '../../hooks/useCopyText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

type Props = { code: string; caption: string; url?: string };

/** An invite or reset code in groups of four, with buttons that copy it and its link. */
export function CopyableCode({ code, caption, url }: Props): ReactNode {
  const copyText = useCopyText();
  const formattedCode = code.replace(/(.{4})(?=.)/g, '$1-');
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="title" align="center" selectable>
          {formattedCode}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      </Column>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label="Copy code"
          onPress={() => copyText(formattedCode)}
        />
        {url !== undefined && (
          <Button grow variant="secondary" icon="link" label="Copy link" onPress={() => copyText(url)} />
        )}
      </Row>
    </Column>
  );
}
