import type { TextStyle } from 'react-native';

export const palette = {
  page: '#07070F',
  bar: '#060C0C',
  panel: 'rgba(12,12,30,0.65)',
  hover: 'rgba(20,20,40,0.75)',
  opaque: '#0B0B18',
  scrim: 'rgba(0,0,0,0.7)',
  picked: '#06251E',
  paper: '#FFFFFF',
  paperInk: '#14141F',
  edge: 'rgba(0,255,136,0.15)',
  fieldEdge: 'rgba(0,255,136,0.4)',
  rule: 'rgba(255,255,255,0.06)',
  ink: '#FFFFFF',
  inkSoft: 'rgba(255,255,255,0.6)',
  inkFaint: 'rgba(255,255,255,0.5)',
};

/** Green is done or active, amber waits, blue is under way, red failed, and grey is set aside. */
export const tones = {
  green: { ink: '#00FF88', wash: 'rgba(0,255,136,0.12)', edge: 'rgba(0,255,136,0.55)' },
  amber: { ink: '#FFB84A', wash: 'rgba(255,184,74,0.14)', edge: 'rgba(255,184,74,0.55)' },
  blue: { ink: '#5CC8FF', wash: 'rgba(92,200,255,0.14)', edge: 'rgba(92,200,255,0.55)' },
  red: { ink: '#FF5C5C', wash: 'rgba(255,68,68,0.14)', edge: 'rgba(255,92,92,0.55)' },
  grey: { ink: '#A6A6AD', wash: 'rgba(255,255,255,0.06)', edge: 'rgba(255,255,255,0.24)' },
};
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 };
export const halo = { boxShadow: '0 0 8px rgba(0,255,136,0.35)' };
export const TOUCH_SIZE = 44;

const face = (fontSize: number, fontWeight: TextStyle['fontWeight'], color = palette.ink): TextStyle => ({
  fontSize,
  fontWeight,
  color,
  lineHeight: Math.round(fontSize * (fontSize > 17 ? 1.25 : 1.42)),
});

export const typeScale = {
  figure: face(24, '800'),
  title: { ...face(26, '800'), letterSpacing: -0.5 },
  headline: face(22, '800'),
  screenTitle: face(20, '800'),
  dialogTitle: face(17, '800'),
  rowTitle: face(15, '700'),
  body: face(14, '400'),
  button: face(14, '800'),
  section: { ...face(12, '800'), letterSpacing: 0.5, textTransform: 'uppercase' },
  second: face(12, '400', palette.inkSoft),
  label: { ...face(11, '700', palette.inkSoft), letterSpacing: 0.5, textTransform: 'uppercase' },
  capsule: face(11, '800'),
  meta: face(11, '400', palette.inkFaint),
} satisfies Record<string, TextStyle>;
