import { addDays, getMonth, listDays } from '@rehal/functions/domain/time';
import { PRAYERS } from '@rehal/functions/domain/timetable/prayers';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import Papa from 'papaparse';
import { generateTimes, generateTimesByDay } from '../../../../test/support/timetable';
import { readTextTable } from '../../imports/readTable';
import { readTimetable } from '../readTimetable';

const HEADING_SETS = [
    'Fajr Dhuhr Asr Maghrib Isha Sunrise Date',
    'FAJAR ZUHR ‘ASR MAGRIB ESHA SHURUQ DATE',
    'İmsak Öğle İkindi Akşam Yatsı Güneş Tarih',
    'Subuh Dzuhur Ashar Maghrib Isya Terbit Tanggal',
    'الفجر الظهر العصر المغرب العشاء الشروق التاريخ',
].map((headings) => headings.split(' '));

const publicationArbitrary = fc.record({
    firstDay: fc.nat(1500).map((offset) => addDays('2026-01-01', offset)),
    dayCount: fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: 3, max: 40 }) },
        { weight: 1, arbitrary: fc.constant(366) },
    ),
    headings: fc.constantFrom(...HEADING_SETS),
    datePattern: fc.constantFrom(
        'yyyy-MM-dd',
        'dd/MM/yyyy',
        'M/d/yy',
        'd.M.yyyy',
        'dd.MM',
        'd-MMM',
        'EEE do MMMM',
        'MMMM d, yyyy',
        'd',
    ),
    timePattern: fc.constantFrom('HH:mm', 'H:mm:ss', 'h:mm', 'h.mm', 'h:mm a', 'hh:mmaaa', "H'h'mm", 'HHmm'),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 9 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    hasTitle: fc.boolean(),
    repeatsHeader: fc.boolean(),
    hasArabicDigits: fc.boolean(),
});

function publishTimetable(days, publication) {
    const { headings, datePattern, timePattern, columnOrder, delimiter, newline, quotes } = publication;
    const formatTime = (clockTime) => format(parseISO(`2024-01-15T${clockTime}`), timePattern);
    const header = [...headings, 'Day', `${headings[1]} Iqamah`];
    const buildRow = (day) => [
        ...[...PRAYERS, 'sunrise'].map((name) => formatTime(generateTimes(day)[name])),
        format(parseISO(day), datePattern),
        format(parseISO(day), 'EEE'),
        formatTime('13:30'),
    ];
    const rows = days
        .flatMap((day, index) =>
            index === 0 || (publication.repeatsHeader && day.endsWith('-01'))
                ? [header, buildRow(day)]
                : [buildRow(day)],
        )
        .map((cells) => columnOrder.map((index) => cells[index]));
    const titleRows = publication.hasTitle ? [['Al-Noor Mosque, Leeds'], []] : [];
    const text = Papa.unparse([...titleRows, ...rows], { delimiter, newline, quotes });
    return publication.hasArabicDigits ? text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]) : text;
}

test('a timetable reads back the same however it is published', () => {
    const property = fc.property(publicationArbitrary, (publication) => {
        const days = listDays(publication.firstDay, addDays(publication.firstDay, publication.dayCount - 1));
        const reading = readTimetable(readTextTable(publishTimetable(days, publication)), {
            visibleMonth: getMonth(days[0]),
        });
        expect(reading).toMatchObject({ questions: [], problems: [] });
        expect(Object.fromEntries(reading.days.map(({ day, times }) => [day, times]))).toEqual(
            generateTimesByDay(days),
        );
    });
    fc.assert(property, { seed: 1448, numRuns: 200 });
});
