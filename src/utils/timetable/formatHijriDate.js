import { addDays } from '@rehal/functions/domain/time';
import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import i18n from '../../i18n/i18n';

/** The Umm al-Qura date, as in "29 Rajab", moved by the institution's `shiftDays`. */
export function formatHijriDate(day, shiftDays = 0) {
    const [year, month, date] = addDays(day, shiftDays).split('-').map(Number);
    const hijri = gregorianToHijri({ year, month, day: date });
    return i18n.t('timetable.hijri.date', {
        date: hijri.day,
        month: i18n.t(`timetable.hijri.months.${hijri.month}`),
    });
}
