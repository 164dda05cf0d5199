import { StyleSheet } from 'react-native-unistyles';

export const WIDE_LAYOUT_MIN_WIDTH = 900;
const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** True when content that normally stands beside a title needs a line of its own. */
export function isLargeText(fontScale: number): boolean {
    return fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}

const typography = {
    body: { fontFamily: 'PlexSans', fontSize: 17, lineHeight: 22 },
    strong: { fontFamily: 'PlexSansSemiBold', fontSize: 17, lineHeight: 22 },
    detail: { fontFamily: 'PlexSans', fontSize: 14, lineHeight: 18 },
    detailStrong: { fontFamily: 'PlexSansSemiBold', fontSize: 14, lineHeight: 18 },
    caption: { fontFamily: 'PlexSans', fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: 'PlexSansSemiBold', fontSize: 12, lineHeight: 16 },
    section: { fontFamily: 'PlexSans', fontSize: 13, lineHeight: 18, textTransform: 'uppercase' },
    title: { fontFamily: 'PlexSansSemiBold', fontSize: 20, lineHeight: 26 },
    figure: { fontFamily: 'PlexSansSemiBold', fontSize: 28, lineHeight: 34 },
    hero: { fontFamily: 'PlexSansSemiBold', fontSize: 40, lineHeight: 48 },
    mono: { fontFamily: 'PlexMono', fontSize: 15, lineHeight: 20 },
    monoCaption: { fontFamily: 'PlexMono', fontSize: 11, lineHeight: 16 },
    timer: { fontFamily: 'PlexMonoSemiBold', fontSize: 52, lineHeight: 62, letterSpacing: -2 },
    wordmark: { fontFamily: 'BricolageGrotesqueBold', fontSize: 40, lineHeight: 48, letterSpacing: -1 },
} as const;

const sharedTokens = {
    typography,
    space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
    radius: { field: 10, card: 14, sheet: 20, pill: 999 },
    size: { touchTarget: 44, row: 48, rowWithSubtitle: 56, control: 52, contentWidth: 800, dialogWidth: 480 },
};

const lightTheme = {
    ...sharedTokens,
    colors: {
        page: '#F2F2F7',
        card: '#FFFFFF',
        fill: '#EFEFF2',
        divider: '#E6E6EA',
        backdrop: 'rgba(0, 0, 0, 0.45)',
        brand: '#F0392B',
        text: '#111114',
        /** Text on a `text`-colored background. */
        inverse: '#FFFFFF',
        secondary: '#66666C',
        red: '#CE2418',
        green: '#1B7A36',
        amber: '#965A00',
        blue: '#0A66D0',
        violet: '#6D45C9',
    },
    tints: {
        secondary: '#EFEFF2',
        red: '#FDECEA',
        green: '#E6F5EA',
        amber: '#FFF3DF',
        blue: '#E7F0FC',
        violet: '#F0EBFB',
    },
};

type Theme = typeof lightTheme;

const darkTheme: Theme = {
    ...sharedTokens,
    colors: {
        page: '#0E0E11',
        card: '#1B1A20',
        fill: '#2A2930',
        divider: '#2F2E35',
        backdrop: 'rgba(0, 0, 0, 0.65)',
        brand: '#F0392B',
        text: '#FFFFFF',
        inverse: '#111114',
        secondary: '#A2A2AA',
        red: '#FF6B5E',
        green: '#4CD471',
        amber: '#FFB340',
        blue: '#6CB0FF',
        violet: '#B79CFF',
    },
    tints: {
        secondary: '#2A2930',
        red: '#3A1A18',
        green: '#15301D',
        amber: '#382A10',
        blue: '#16283F',
        violet: '#2A2144',
    },
};

export type TextVariant = keyof typeof typography;
/** A color that has a matching background tint. */
export type Tone = keyof Theme['tints'];
export type ColorName = keyof Theme['colors'];

declare module 'react-native-unistyles' {
    interface UnistylesThemes {
        light: Theme;
        dark: Theme;
    }
}

StyleSheet.configure({ themes: { light: lightTheme, dark: darkTheme }, settings: { adaptiveThemes: true } });
