const OVERSIZED_MAP = Object.fromEntries(Array.from({ length: 301 }, (_, index) => [`item-${index}`, 1]));
const LONG_ID_MAP = Object.fromEntries([...'abcdefghijklm'].map((letter) => [letter.repeat(1000), 1]));

export default [
    {
        collection: 'remembranceCounts',
        id: 'student-a_2027-01-07',
        owner: 'holder',
        buildData: () => ({
            studentId: 'student-a',
            date: '2027-01-07',
            counts: { 'morning-al-ikhlas': 3 },
            partialCounts: { 'morning-al-falaq': 1 },
        }),
        filters: [['studentId', '==', 'student-a']],
        changes: { counts: { 'morning-al-ikhlas': 3, 'morning-al-falaq': 3 } },
        allowed: { get: ['holder'], list: ['holder'], create: ['holder'], update: ['holder'] },
        invalidCreates: {
            'a classmate’s studentId': { studentId: 'student-b' },
            'a date that differs from the id': { date: '2027-01-08' },
            'no date': { date: undefined },
            'a list as counts': { counts: ['morning-al-ikhlas'] },
            'oversized item ids': { counts: LONG_ID_MAP },
            'text as a count': { counts: { 'morning-al-ikhlas': 'three' } },
            'a map as a count': { partialCounts: { 'morning-al-ikhlas': { nested: 1 } } },
            'too many counts': { counts: OVERSIZED_MAP },
            'too many partial counts': { partialCounts: OVERSIZED_MAP },
            points: { points: 100 },
        },
        invalidUpdates: {
            'a completed item removed': { counts: { 'morning-al-falaq': 3 } },
            'a classmate’s studentId': { studentId: 'student-b' },
        },
    },
];
