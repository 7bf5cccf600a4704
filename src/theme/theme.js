import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 };
export const RADIUS = { control: 12, card: 16, sheet: 20, round: 999 };
export const MOTION = { pressScale: 0.96, fillDurationMs: 600 };
export const LAYOUT = {
    touchTarget: 44,
    narrowBreakpoint: 375,
    sideBarBreakpoint: 900,
    formWidth: 440,
    columnWidth: 640,
    wideColumnWidth: 1040,
};

/** Colours that are the same in both themes. */
export const BRAND = { blue: '#1E4FA3', navy: '#0F172A', gold: '#F2C45A', white: '#FFFFFF' };

// The browser draws text in the system font until Inter has loaded.
const selectFont = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const FONTS = {
    regular: selectFont('Inter_400Regular'),
    semiBold: selectFont('Inter_600SemiBold'),
    bold: selectFont('Inter_700Bold'),
};

export const TYPOGRAPHY = {
    figure: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
    title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
    stat: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
    label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    pill: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

// Inter has no Arabic glyphs, and a fallback font does not take the weight of a named face.
const SYSTEM_FONT = Platform.select({ web: '"Noto Sans Arabic", system-ui, sans-serif' });

const defineSystemStyle = (fontWeight, fontSize, lineHeight) => ({
    fontFamily: SYSTEM_FONT,
    fontWeight,
    fontSize,
    lineHeight,
});

/** Arabic needs taller lines, and letter spacing would break its joins. */
export const ARABIC_TYPOGRAPHY = {
    figure: defineSystemStyle('700', 36, 48),
    title: defineSystemStyle('700', 24, 38),
    stat: defineSystemStyle('700', 20, 30),
    heading: defineSystemStyle('600', 18, 28),
    label: defineSystemStyle('600', 15, 24),
    body: defineSystemStyle('400', 15, 24),
    caption: defineSystemStyle('400', 13, 20),
    captionStrong: defineSystemStyle('600', 13, 20),
    pill: defineSystemStyle('600', 12, 19),
};

const defineTone = (text, tint, fill) => ({ text, tint, fill });

export const THEMES = {
    light: {
        isDark: false,
        colors: {
            page: '#F1F6FD',
            card: '#FFFFFF',
            line: '#E0E7F1',
            fieldBorder: '#8594AE',
            text: '#0F172A',
            secondaryText: '#51607A',
            primary: '#245FBF',
            onPrimary: '#FFFFFF',
            secondaryButton: '#DCE8FC',
            overlay: 'rgba(15, 23, 42, 0.5)',
        },
        tones: {
            blue: defineTone('#245FBF', '#E6EFFD', '#4A86E8'),
            green: defineTone('#047857', '#E3F8EE', '#10A371'),
            amber: defineTone('#A14A07', '#FEF3DC', '#F2A31B'),
            red: defineTone('#B91C1C', '#FDECEC', '#EF5A5A'),
            violet: defineTone('#6039C4', '#EFEAFD', '#8B6CE0'),
            gold: defineTone('#7D5808', '#FBF0D2', '#F2C45A'),
            grey: defineTone('#51607A', '#EEF2F7', '#9DABC2'),
        },
    },
    dark: {
        isDark: true,
        colors: {
            page: '#0B1222',
            card: '#152036',
            line: '#293752',
            fieldBorder: '#62749A',
            text: '#E6ECF5',
            secondaryText: '#9DABC2',
            primary: '#8DB8FA',
            onPrimary: '#0B1222',
            secondaryButton: '#1B3157',
            overlay: 'rgba(0, 0, 0, 0.65)',
        },
        tones: {
            blue: defineTone('#8DB8FA', '#1B3157', '#6AA1F7'),
            green: defineTone('#6EE7B7', '#12352B', '#10A371'),
            amber: defineTone('#FCD34D', '#3A2D10', '#F2A31B'),
            red: defineTone('#FCA5A5', '#3D1E22', '#EF5A5A'),
            violet: defineTone('#C4B5FD', '#2C2552', '#8B6CE0'),
            gold: defineTone('#F2C45A', '#372D12', '#F2C45A'),
            grey: defineTone('#9DABC2', '#1E2A42', '#51607A'),
        },
    },
};
