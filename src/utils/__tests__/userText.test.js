import { renderCardSheet } from '../attendance/cardSheet';
import { buildCsvFile } from '../csv';
import { toPhoneUrl } from '../phoneUrl';

test.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n+1'])('the CSV cell %j stays text', (cell) => {
    expect(buildCsvFile('Report', [[cell]]).content).toBe(`\uFEFF"'${cell}"`);
});

test('a name on a printed card stays text', () => {
    const html = renderCardSheet({
        cards: [{ name: '<b>Ali</b>', secret: 'abc' }],
        className: 'Hifz 2',
        institutionName: 'Al-Noor',
    });
    expect(html).toContain('&lt;b&gt;Ali&lt;/b&gt;');
});

test.each([
    ['07700 900123', 'tel:07700900123'],
    ['+44 (0)7700 900123', 'tel:+447700900123'],
    ['٠٧٧٠٠ ٩٠٠١٢٣', 'tel:07700900123'],
])('%s is dialled as %s', (phoneNumber, expectedUrl) => {
    expect(toPhoneUrl(phoneNumber)).toBe(expectedUrl);
});
