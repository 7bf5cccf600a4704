import { renderHandoverPage } from '../handoverPage.js';
import { HANDOVER_TEXTS } from '../handoverTexts.js';

const LINK_QUERY = { apiKey: 'key', oobCode: 'code', mode: 'signIn' };

test('every language has the same texts', () => {
    const [englishKeys, ...translatedKeys] = HANDOVER_TEXTS.map(Object.keys);
    expect(translatedKeys).toEqual(translatedKeys.map(() => englishKeys));
});

test('a link requested in Arabic opens a right-to-left page', () => {
    const { html } = renderHandoverPage({ ...LINK_QUERY, language: 'ar' });
    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain('>افتح رِحال</a>');
});

test.each([[undefined], ['fr'], ['"><script>'], [['ar', 'en']]])(
    'language %j falls back to English',
    (language) => {
        expect(renderHandoverPage({ ...LINK_QUERY, language }).html).toContain('<html lang="en" dir="ltr">');
    },
);
