import { readTextTable } from '../../imports/readTable';
import { readTimetable } from '../readTimetable';

export const HEADER = 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha';
export const TIMES = '5:09,12:18,3:02,5:40,7:06';

export const readLines = (lines, choices) =>
    readTimetable(readTextTable(lines.join('\n')), { visibleMonth: '2027-02', ...choices });
export const readDates = (dates, choices) =>
    readLines([HEADER, ...dates.map((date) => `${date},${TIMES}`)], choices);
export const formatDays = ({ days }) =>
    days.map(({ day, times }) => [day, ...Object.values(times)].join(' '));
export const listDays = ({ days }) => days.map(({ day }) => day);
