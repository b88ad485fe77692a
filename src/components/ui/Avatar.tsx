import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palettes';
import { getInitials } from '../../utils/text';

const AVATAR_TONES: Tone[] = ['orange', 'amber', 'blue', 'green', 'violet'];

function selectTone(name: string): Tone {
  const checksum = [...getInitials(name)].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'blue';
}

export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  const tone = selectTone(name);
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <AppText
        variant="badge"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
