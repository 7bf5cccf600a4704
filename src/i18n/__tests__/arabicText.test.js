import { ERASED_NAME } from '@rehal/functions/domain/people/removal';
import { formatDay, formatList, joinDetails } from '../../utils/format';
import { html, renderPrintDocument } from '../../utils/html';
import { getRowTitle } from '../../utils/reports/reportRows';
import i18n, { activateLanguage } from '../i18n';
import { resolveLanguage } from '../languages';

test.each([
    ['system', ['ar', 'en'], 'ar'],
    ['system', ['ur', 'en', 'ar'], 'en'],
    ['system', ['fr', 'ar'], 'ar'],
    ['system', ['fr', null], 'en'],
    ['en', ['ar'], 'en'],
    ['ar', ['en'], 'ar'],
])('mode %s on a device with %j resolves to %s', (languageMode, deviceLanguages, expected) => {
    expect(resolveLanguage(languageMode, deviceLanguages)).toBe(expected);
});

describe('in Arabic', () => {
    beforeAll(() => activateLanguage('ar'));

    test.each([
        [0, 'لا طلاب'],
        [1, 'طالب واحد'],
        [2, 'طالبان'],
        [3, '3 طلاب'],
        [11, '11 طالبًا'],
        [100, '100 طالب'],
        [103, '103 طلاب'],
    ])('a count of %i selects its plural form', (count, expected) => {
        expect(i18n.t('attendance.pupilCount', { count })).toBe(expected);
    });

    test('a date has Arabic names and Latin digits', () => {
        expect(formatDay('2027-01-07')).toBe('الخميس 7 يناير');
    });

    test('a list uses the Arabic comma', () => {
        expect(formatList(['مريم', 'بلال'])).toBe('مريم، بلال');
    });

    test.each(['Yusuf Ali (Jr.)', 'yusuf@example.com', '07700 900101', '+447700900101', '3467-9ACD', '85%'])(
        'the value "%s" is isolated',
        (name) => {
            expect(i18n.t('today.greeting', { name })).toBe(`مرحبًا، \u200F\u2068${name}\u2069`);
        },
    );

    test('a value that is part of a nested key is not isolated', () => {
        expect(i18n.t('timetable.problems.missingTime', { prayer: 'fajr' })).toBe('وقت الفجر مفقود.');
    });

    test('a subtitle that starts with a Latin name stays right to left', () => {
        expect(joinDetails('Hifz 2', 'اليوم')).toBe('\u200F\u2068Hifz 2\u2069 · اليوم');
    });

    test('an erased student’s stored name is translated', () => {
        expect(getRowTitle({ name: ERASED_NAME }, 'student')).toBe('طالب سابق');
    });

    test('a printed page is right to left', () => {
        const page = renderPrintDocument({ title: '', stylesheet: '', body: html`<p></p>` });
        expect(page).toContain('<html lang="ar" dir="rtl">');
    });
});

describe('in English', () => {
    beforeAll(() => activateLanguage('en'));

    test('an Arabic name is isolated', () => {
        expect(joinDetails('مريم', '3 verses')).toBe('\u200E\u2068مريم\u2069 · 3 verses');
    });

    test('a Latin name gets no control characters', () => {
        expect(i18n.t('today.greeting', { name: 'O’Neil <&>' })).toBe('Salaam, O’Neil <&>');
    });
});
