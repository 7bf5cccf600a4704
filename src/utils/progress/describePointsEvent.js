import i18n from '../../i18n/i18n';
import { getSurahName } from '../memorisation/getSurahName';

const DESCRIBERS_BY_REASON = {
    attendance: ({ amount, detail }, enrolments) => ({
        title:
            enrolments.find(({ classId }) => classId === detail.classId)?.className ??
            i18n.t('attendance.rate'),
        explanation: i18n.t(`progress.history.attendance.${amount > 0 ? detail.status : 'corrected'}`),
    }),
    task: ({ detail }) => ({
        title: detail.title || i18n.t('progress.history.sources.task'),
        explanation: i18n.t('progress.history.task'),
    }),
    verse: ({ detail }) => ({
        title: getSurahName(detail.surah),
        explanation: i18n.t('progress.history.verse', { count: detail.verseCount }),
    }),
    remembrance: ({ amount }) => ({
        title: i18n.t('remembrance.title'),
        explanation: i18n.t('progress.history.remembrance', { count: amount }),
    }),
};

/** Returns { title, explanation }. The student's `enrolments` supply the class names. */
export function describePointsEvent(event, enrolments) {
    return DESCRIBERS_BY_REASON[event.reason](event, enrolments);
}
