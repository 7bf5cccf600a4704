import { CLASS_STAFF } from '../../../support/actors.js';
import { verifyVerses } from '../../../support/memorisation.js';

const studentId = 'student-a';

const defineRow = (fields) => ({ allowed: CLASS_STAFF, buildInput: () => ({ studentId, ...fields }) });

export default {
    verifyVerse: defineRow({ surah: 1, verses: [1, 2] }),
    recordHearing: defineRow({
        kind: 'sabaq',
        grade: 'good',
        passages: [{ surah: 1, fromVerse: 1, toVerse: 7 }],
    }),
    saveStartingRecord: defineRow({ surahs: [1], juzNumbers: [] }),
    deleteHearing: {
        allowed: CLASS_STAFF,
        async buildInput(classroom) {
            const { hearingId } = await verifyVerses(classroom, { studentId, surah: 112 });
            return { studentId, hearingId };
        },
    },
};
