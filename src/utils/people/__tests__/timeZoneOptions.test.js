import { listTimeZoneOptions } from '../timeZoneOptions';

const findOption = (timezone, language) =>
    listTimeZoneOptions(timezone, language).find(({ value }) => value === timezone);

test('every zone has an Arabic name and country', () => {
    const hasLatinLetter = ({ label, description }) => /[a-z]/i.test(label + description);
    expect(listTimeZoneOptions(null, 'ar').filter(hasLatinLetter)).toEqual([]);
});

test('an Arabic option keeps its English city as a keyword', () => {
    expect(findOption('Africa/Cairo', 'ar')).toMatchObject({
        label: 'توقيت مصر',
        keywords: expect.stringContaining('Cairo'),
    });
});

test.each([
    ['Asia/Calcutta', 'en', 'Calcutta'],
    ['Asia/Calcutta', 'ar', 'توقيت الهند'],
    ['UTC', 'ar', 'UTC'],
])('the unlisted zone %s is an option in %s', (timezone, language, expectedLabel) => {
    expect(findOption(timezone, language).label).toBe(expectedLabel);
});
