import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from './palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

/** How one value of an enumeration looks. The label and icon keep colour from being the only signal. */
export type Appearance = { label: string; tone: Tone; icon: IconName };
