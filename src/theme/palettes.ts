export type Tone = 'blue' | 'green' | 'amber' | 'orange' | 'red' | 'violet' | 'grey';
export type ToneColors = { text: string; tint: string };

const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#8793A5',
  text: '#111827',
  textSecondary: '#5B6777',
  /** Text, icons and outlines on a surface. */
  primary: '#0077B6',
  danger: '#B91C1C',
  /** Backgrounds of filled controls, under `onFill`. */
  primaryFill: '#0077B6',
  successFill: '#047857',
  dangerFill: '#B91C1C',
  inverseFill: '#1F2937',
  onFill: '#FFFFFF',
  onFillOverlay: 'rgba(255, 255, 255, 0.16)',
  onFillShade: 'rgba(2, 30, 70, 0.32)',
  brand: '#023E8A',
  hoverOverlay: 'rgba(15, 23, 42, 0.04)',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  track: '#E2E8F0',
  chart: '#0096C7',
  chartWarning: '#F59E0B',
  /** The camera and the photo viewer are dark, and printable codes are black on white, in both palettes. */
  viewerBackground: '#0B1220',
  viewerAccent: '#48CAE4',
  paper: '#FFFFFF',
  ink: '#000000',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  gradients: Record<'header' | 'sidebar', [string, string, ...string[]]>;
  shadows: Record<'card' | 'floating', string>;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    blue: { text: '#075985', tint: '#E0F2FE' },
    green: { text: '#047857', tint: '#D1FAE5' },
    amber: { text: '#92400E', tint: '#FEF3C7' },
    orange: { text: '#9A3412', tint: '#FFEDD5' },
    red: { text: '#B91C1C', tint: '#FEE2E2' },
    violet: { text: '#6D28D9', tint: '#EDE9FE' },
    grey: { text: '#475569', tint: '#F1F5F9' },
  },
  gradients: { header: ['#023E8A', '#0166A9', '#0090C4'], sidebar: ['#023E8A', '#0369A1'] },
  shadows: { card: '0 1px 2px rgba(15, 23, 42, 0.06)', floating: '0 6px 16px rgba(2, 62, 138, 0.28)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0B1220',
    surface: '#151F31',
    border: '#28354B',
    controlBorder: '#667691',
    text: '#F1F5F9',
    textSecondary: '#A3B1C4',
    primary: '#5CC4F2',
    danger: '#FCA5A5',
    inverseFill: '#334155',
    hoverOverlay: 'rgba(255, 255, 255, 0.06)',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    track: '#2B3950',
    chart: '#38BDF8',
  },
  tones: {
    blue: { text: '#93D8FB', tint: '#10344F' },
    green: { text: '#6EE7B7', tint: '#0C382E' },
    amber: { text: '#FCD34D', tint: '#3D2E0E' },
    orange: { text: '#FDBA74', tint: '#442510' },
    red: { text: '#FCA5A5', tint: '#481A1F' },
    violet: { text: '#C4B5FD', tint: '#2F2358' },
    grey: { text: '#CBD5E1', tint: '#243046' },
  },
  gradients: { header: ['#04214A', '#05406F', '#05608A'], sidebar: ['#04214A', '#063E5E'] },
  shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.3)', floating: '0 6px 16px rgba(0, 0, 0, 0.5)' },
};
