/** Every design value of the app. LOOK.md says what each is for. */

export const color = {
  brand: '#1F4F8C',
  brandDark: '#173A68',
  brandLight: '#3D73BD',
  brandTint: '#EAF1FB',
  action: '#FFD700',
  ground: '#F9FAFB',
  card: '#FFFFFF',
  well: '#F3F4F6',
  line: '#E5E7EB',
  /** Borders of controls: 3:1 on white. */
  outline: '#868E9C',
  ink: '#1F2937',
  muted: '#5B6472',
  onBrand: '#FFFFFF',
  onBrandMuted: '#DCE8F8',
  /** Translucent fills over the gradient. */
  glass: 'rgba(255, 255, 255, 0.16)',
  glassFaint: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(17, 24, 39, 0.55)',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  star: '#D97706',
  /** A supplier's delivery area on the map. */
  reach: 'rgba(61, 115, 189, 0.14)',
  mapGround: '#DADFE7',
  none: 'transparent',
} as const;

/** Status colours: `ink` on `fill` keeps a contrast of 4.5. */
export const tones = {
  neutral: { fill: color.well, ink: '#4B5563' },
  info: { fill: color.brandTint, ink: color.brand },
  action: { fill: color.action, ink: color.brand },
  success: { fill: '#DFF7EC', ink: color.success },
  warning: { fill: '#FEF3C7', ink: color.warning },
  danger: { fill: '#FEE7E7', ink: color.danger },
} as const;
export type Tone = keyof typeof tones;

/** Tell brands apart on drawn cans and bottles. Each keeps a contrast of 4.5 with white. */
// prettier-ignore
export const brandInks = [
  '#0F766E', '#1D4ED8', '#7E22CE', '#BE185D', '#C2410C', '#3F6212', '#334155', '#0369A1',
] as const;

export const gradient = {
  header: [color.brand, color.brandDark],
  summary: ['#2E62AA', color.brandDark],
} as const;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export type Space = keyof typeof space;

export const radius = { md: 12, card: 16, section: 24, pill: 999 } as const;

export const size = {
  hairline: 1,
  border: 2,
  dot: 8,
  badge: 20,
  iconSm: 16,
  icon: 20,
  iconLg: 24,
  iconXl: 40,
  chip: 36,
  /** The smallest thing that can be tapped. */
  touch: 44,
  input: 48,
  button: 52,
  digit: 60,
  tabBar: 64,
  emblem: 88,
  textArea: 104,
  qr: 184,
  shortMap: 160,
  map: 240,
  /** The app's width on a desktop. */
  column: 480,
  /** Below this height, a screen drops what it can spare. */
  shortScreen: 720,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  card: '0 2px 10px rgba(23, 58, 104, 0.08)',
  raised: '0 6px 20px rgba(23, 58, 104, 0.18)',
  bar: '0 -2px 12px rgba(23, 58, 104, 0.08)',
} as const;

export const cardSurface = {
  backgroundColor: color.card,
  borderRadius: radius.card,
  boxShadow: shadow.card,
} as const;

export const font = {
  regular: 'Mukta_400Regular',
  medium: 'Mukta_600SemiBold',
  heavy: 'Mukta_700Bold',
} as const;

/** Lines are tall because Devanagari has marks above and below its letters. */
export const typeScale = {
  code: { fontFamily: font.heavy, fontSize: 44, lineHeight: 68 },
  display: { fontFamily: font.heavy, fontSize: 34, lineHeight: 48 },
  title: { fontFamily: font.heavy, fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: font.heavy, fontSize: 19, lineHeight: 28 },
  price: { fontFamily: font.heavy, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: font.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 21 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 18 },
} as const;

/** A text input that fills a frame. The frame draws the focus ring. */
export const framedInput = {
  flex: 1,
  minWidth: 0,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
  color: color.ink,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;
