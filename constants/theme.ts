import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F8FA',
  card: '#FFFFFF',
  surface: '#ECEEF3',
  border: '#E3E6EC',
  text: '#14171F',
  secondaryText: '#5D6575',
  accent: '#1559E0',
  onAccent: '#FFFFFF',
  accentSurface: '#E3EBFB',
  favourite: '#E5304F',
  success: '#0B7345',
  warning: '#8A5200',
  danger: '#BE2222',
  concert: '#6D35D6',
  cinema: '#C2243F',
  exhibition: '#0B6F82',
  fleamarket: '#9A5200',
  family: '#1F7236',
  nightlife: '#B01F8A',
  other: '#4A5568',
  onImage: '#FFFFFF',
  scrim: '#0A0C18B8',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#12141F',
  card: '#1C1F2E',
  surface: '#262A3C',
  border: '#2E3347',
  text: '#F5F6FA',
  secondaryText: '#A3AABB',
  accent: '#7FABFF',
  onAccent: '#0B1530',
  accentSurface: '#2C354F',
  favourite: '#FF6B84',
  success: '#5FD9A0',
  warning: '#FFC266',
  danger: '#FF8A80',
  concert: '#B99BFF',
  cinema: '#FF8FA0',
  exhibition: '#5CCFE3',
  fleamarket: '#FFB85C',
  family: '#74D68D',
  nightlife: '#F58AD8',
  other: '#B4BDCE',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Returns the translucent background that keeps 4.5:1 contrast under text of `color`. */
  getTint: (color: ColorName) => string;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const tintAlpha = isDark ? '29' : '1F';
  return { isDark, colors, getTint: (color) => `${colors[color]}${tintAlpha}` };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export type Gradient = readonly [start: string, end: string];

export const coverGradients = {
  concert: ['#4318B8', '#B04BF0'],
  cinema: ['#8E1038', '#F7634F'],
  exhibition: ['#08506B', '#21BFB2'],
  fleamarket: ['#B8480A', '#FBB13C'],
  family: ['#13693F', '#8ACB3F'],
  nightlife: ['#2B1170', '#EE3D9F'],
  other: ['#123B94', '#4C9BFF'],
} as const satisfies Record<string, Gradient>;

export const scrimGradient: Gradient = ['#0A0C1800', '#0A0C18E6'];

export const fonts = {
  regular: 'Poppins-Regular',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 8, thumbnail: 12, card: 16, sheet: 24, pill: 999 } as const;
export const floatingShadow = '0 2px 10px #0A0C1829';

export const MIN_TOUCH_SIZE = 48;
/** Upper bound of the system text scale for labels in fixed-width controls. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
