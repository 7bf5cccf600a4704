import { listDays, toTimestamp } from '../../time.js';
import { listMissedRegisters, summarizeAttendance } from '../dashboard.js';

const TIMEZONE = 'Pacific/Auckland';
const TUESDAY = '2027-01-05';
const TODAY = '2027-01-07';

const HIFZ = {
    id: 'hifz',
    name: 'Hifz',
    meetingDays: [2, 4],
    meetingTime: '17:00',
    lateAfterMin: 10,
    roster: { idris: { name: 'Idris', periods: [{ joinedAt: 0, leftAt: null }] } },
};

describe('listMissedRegisters', () => {
    function listMissedDays({ clockTime = '18:00', sessions = [], ...classFields }) {
        const now = toTimestamp(TODAY, clockTime, TIMEZONE);
        const classes = [{ ...HIFZ, ...classFields }];
        return listMissedRegisters({ classes, sessions, today: TODAY, now, timezone: TIMEZONE }).flatMap(
            ({ days }) => days,
        );
    }

    test.each([
        ['nothing is due before the late threshold', { clockTime: '17:09' }, []],
        ['today is due from the late threshold', { clockTime: '17:10' }, [TODAY]],
        ['a session counts as the register', { sessions: [{ classId: 'hifz', day: TODAY }] }, []],
        [
            'a past day counts if another class met',
            { sessions: [{ classId: 'fiqh', day: TUESDAY }] },
            [TUESDAY, TODAY],
        ],
        ['a class without students needs no register', { roster: {} }, []],
        ['a class without a meeting time is not due during the day', { meetingTime: null }, []],
    ])('%s', (name, options, expectedDays) => {
        expect(listMissedDays(options)).toEqual(expectedDays);
    });
});

describe('summarizeAttendance', () => {
    const classes = [HIFZ, { ...HIFZ, id: 'fiqh', name: 'Fiqh' }];
    const buildSession = (day, status, classId = 'hifz') => ({ classId, day, statuses: { idris: status } });
    const summarizeSessions = (sessions) => summarizeAttendance({ classes, sessions, today: TODAY });

    test('lists a student who missed two classes once', () => {
        const { absentees } = summarizeSessions([
            buildSession(TODAY, 'absent'),
            buildSession(TODAY, 'absent', 'fiqh'),
        ]);
        expect(absentees).toEqual([{ id: 'idris', name: 'Idris', classNames: ['Hifz', 'Fiqh'] }]);
    });

    test('does not list an excused student as absent', () => {
        expect(summarizeSessions([buildSession(TODAY, 'excused')]).absentees).toEqual([]);
    });

    test('the trend holds the last ten days that have a rate', () => {
        const ratedSessions = listDays('2026-12-20', '2026-12-31').map((day) => buildSession(day, 'present'));
        const { trend } = summarizeSessions([...ratedSessions, buildSession(TODAY, 'excused')]);
        expect(trend.map(({ day }) => day)).toEqual(listDays('2026-12-22', '2026-12-31'));
    });
});
