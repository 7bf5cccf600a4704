import { updateSurahEntry } from '@rehal/functions/domain/memorisation/summary';
import { act, fireEvent, screen } from '@testing-library/react-native';
import QURAN_TEXT from '../../src/data/quranText.generated.json';
import { pressByRole } from './support/interactions';
import { MULK_RECORDS, PUPIL_PATH, RETURN_TIME } from './support/memorisationRecords';
import { STUDENT_ID } from './support/records';
import { answerDialog, flushUpdates, renderApp, setDeviceState } from './support/renderApp';

const [SUMMARY] = MULK_RECORDS.memorisationSummaries;
const MULK_TEXT = QURAN_TEXT[66];

const respondWithHearing = () => ({ hearingId: 'hearing-a' });
const CALLS = {
    verifyVerse: respondWithHearing,
    recordHearing: respondWithHearing,
    deleteHearing: () => ({}),
    saveStartingRecord: () => ({}),
};

const renderStudent = (path) => renderApp({ userId: 'student', path, records: MULK_RECORDS });
const renderTeacher = (path, calls) =>
    renderApp({ userId: 'teacher', path, records: MULK_RECORDS, calls: { ...CALLS, ...calls } });
const listCalls = ({ backend }) => backend.call.mock.calls.map(([name, input]) => ({ name, ...input }));
const listClaimWrites = ({ backend }) =>
    backend.commit.mock.calls
        .flatMap(([, writes]) => writes)
        .filter(({ collection }) => collection === 'verseProgress');

async function pressLabel(label) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
}

async function pressText(text) {
    fireEvent.press(screen.getByText(text));
    await flushUpdates();
}

async function updateMulkEntry({ backend }, fields) {
    act(() => backend.setRecords('memorisationSummaries', [updateSurahEntry(SUMMARY, 67, fields)]));
    await flushUpdates();
}

describe('the surah list', () => {
    const getFirstRow = () => screen.getAllByLabelText(/ of \d+ verified$/)[0];

    test('starts at an-Nas, and can be reversed', async () => {
        await renderStudent('memorisation');
        expect(getFirstRow()).toHaveTextContent(/An-Nas/);
        await pressLabel('Start from al-Fatiha');
        expect(getFirstRow()).toHaveTextContent(/Al-Fatiha/);
    });

    test('choosing a juz lists its surahs', async () => {
        await renderStudent('memorisation');
        await pressText('Juz');
        await pressLabel('Juz 29, 3% verified');
        expect(screen.getByLabelText('Al-Mulk · 12 of 30 verified')).toBeOnTheScreen();
    });
});

describe('the verse grid', () => {
    test('a claim covers only the selected verses that it changes', async () => {
        const services = await renderStudent('surahs/67');
        await pressLabel('Verse 17, Not started');
        await pressLabel('Verse 12, Verified');
        await pressLabel('Mark 12–17 as memorised');
        const [{ data }] = listClaimWrites(services);
        expect(data.claims).toEqual({ 13: 'self_marked', 17: 'self_marked' });
        expect(data.seenReturnTime).toBe(RETURN_TIME);
    });

    test('a task’s passage opens selected', async () => {
        await renderStudent('surahs/67?fromVerse=20&toVerse=22');
        expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
        expect(screen.getByText('Mark 20–22 as memorised')).toBeOnTheScreen();
    });

    test('an offline claim shows at once, as waiting', async () => {
        await renderStudent('surahs/67?fromVerse=14&toVerse=14');
        await setDeviceState({ isOnline: false });
        await pressLabel('Withdraw');
        expect(screen.getByLabelText('Verse 14, Not started')).toBeOnTheScreen();
        expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    });

    test('a rejected claim is rolled back with a message', async () => {
        const { backend } = await renderStudent('surahs/67?fromVerse=20&toVerse=20');
        backend.commit.mockRejectedValue({ code: 'permission-denied' });
        await pressLabel('Learning');
        expect(screen.getByLabelText('Verse 20, Not started')).toBeOnTheScreen();
        expect(screen.getByText(/^Your change to Al-Mulk, verse 20 was not saved/)).toBeOnTheScreen();
    });

    test('a sent claim stops overriding the summary once that includes it', async () => {
        const services = await renderStudent('surahs/67?fromVerse=20&toVerse=20');
        await pressLabel('Learning');
        expect(screen.getByLabelText('Verse 20, Learning')).toBeOnTheScreen();
        await updateMulkEntry(services, { claimId: services.createId() });
        expect(screen.getByLabelText('Verse 20, Not started')).toBeOnTheScreen();
    });
});

describe('the text', () => {
    test('a self-test reveals one verse at a time', async () => {
        await renderStudent('surahs/67?fromVerse=2&toVerse=3');
        await pressLabel('Test myself');
        expect(screen.queryByText(MULK_TEXT[1])).toBeNull();
        await pressLabel('Reveal verse 2');
        expect(screen.getByText(MULK_TEXT[1])).toBeOnTheScreen();
        expect(screen.queryByText(MULK_TEXT[2])).toBeNull();
    });

    test.each([
        [1, 1],
        [9, 0],
        [67, 1],
    ])('surah %i shows the basmala %i times', async (surah, expectedCount) => {
        await renderStudent(`surahs/${surah}/text?fromVerse=1&toVerse=2`);
        expect(screen.getByText(QURAN_TEXT[surah - 1][1])).toBeOnTheScreen();
        expect(screen.queryAllByText(QURAN_TEXT[0][0])).toHaveLength(expectedCount);
    });

    test('a line cannot break before a pause mark', async () => {
        await renderStudent('surahs/67/text?fromVerse=13&toVerse=13');
        expect(screen.getByText(MULK_TEXT[12]).children[0]).toContain('\u00A0\u06D6');
    });

    test('a due passage on Today opens its text', async () => {
        await renderStudent('today');
        await pressText('Al-Mulk, verses 1–12');
        expect(screen.getByText(MULK_TEXT[0])).toBeOnTheScreen();
    });
});

describe('a review', () => {
    const REVIEW_PATH = `${PUPIL_PATH}/claims/67`;

    test('a return needs a comment', async () => {
        const services = await renderTeacher(REVIEW_PATH);
        await pressLabel(/^Verse 15:/);
        await pressLabel('Return 1 and verify 3');
        expect(screen.getByText('Say what to work on')).toBeOnTheScreen();
        expect(listCalls(services)).toEqual([]);
    });

    test('a claim that arrives during it is not verified', async () => {
        const services = await renderTeacher(REVIEW_PATH);
        const [record] = MULK_RECORDS.verseProgress;
        act(() =>
            services.backend.setRecords('verseProgress', [
                { ...record, claims: { ...record.claims, 30: 'self_marked' } },
            ]),
        );
        await flushUpdates();
        await pressLabel('Verify all 4 verses');
        expect(listCalls(services)).toMatchObject([
            { name: 'verifyVerse', surah: 67, verses: [14, 15, 16, 18] },
        ]);
    });

    test('Undo deletes its diary entry', async () => {
        const services = await renderTeacher(REVIEW_PATH);
        await pressLabel('Verify all 4 verses');
        await pressText('Undo');
        expect(listCalls(services)[1]).toMatchObject({
            name: 'deleteHearing',
            studentId: STUDENT_ID,
            hearingId: 'hearing-a',
        });
    });
});

describe('a hearing', () => {
    test('revision offers the due passage', async () => {
        const services = await renderTeacher(`${PUPIL_PATH}/hear`);
        await pressText('Sabqi');
        await pressLabel(/^Verse 2:/);
        await pressText('Weak');
        await pressLabel('Record revision');
        expect(listCalls(services)).toMatchObject([
            {
                kind: 'sabqi',
                grade: 'weak',
                passages: [{ surah: 67, fromVerse: 1, toVerse: 12 }],
                stumbles: [{ surah: 67, verse: 2 }],
            },
        ]);
    });

    test('a revision can carry on through further surahs', async () => {
        await renderTeacher(`${PUPIL_PATH}/hear`);
        await pressText('Manzil');
        await pressText('Al-Mulk, verses 1–12');
        await pressLabel(/^Carry on through surah/);
        fireEvent.changeText(screen.getByLabelText('Search surahs'), '69');
        await pressText('69. Al-Haqqa');
        await pressLabel('Done');
        expect(screen.getByText('Al-Mulk 1–12 to Al-Haqqa')).toBeOnTheScreen();
        expect(screen.getByText(/^104 of these verses are not verified/)).toBeOnTheScreen();
    });

    test('a verse outside the surah is explained beside its field', async () => {
        await renderTeacher(`${PUPIL_PATH}/hear`);
        await pressText('New lesson');
        fireEvent.changeText(screen.getByLabelText('To verse'), '31');
        expect(screen.getByText('The surah has no such verse')).toBeOnTheScreen();
        expect(screen.getByLabelText('Done')).toBeDisabled();
    });

    test('a retry after a lost response repeats the request, though the suggestion has moved on', async () => {
        const recordHearing = jest.fn(respondWithHearing).mockRejectedValueOnce({ code: 'unavailable' });
        const services = await renderTeacher(`${PUPIL_PATH}/hear`, { recordHearing });
        await pressLabel('Record and verify');
        await updateMulkEntry(services, { statusCodes: 'v'.repeat(20) });
        await pressLabel('Record and verify');
        const [firstCall, secondCall] = listCalls(services);
        expect(secondCall).toEqual(firstCall);
    });

    test('a pupil with no record is offered a starting record', async () => {
        await renderTeacher('review/pupils/bilal/hear');
        await pressText('Starting record');
        expect(screen.getByText('Whole juz that they know')).toBeOnTheScreen();
    });

    test('its teacher can delete it from the diary, after a question', async () => {
        const services = await renderTeacher(PUPIL_PATH);
        await pressLabel('Delete the entry for Al-Mulk, verse 13');
        await answerDialog(true);
        expect(listCalls(services)).toMatchObject([{ name: 'deleteHearing', hearingId: 'lesson-13' }]);
    });
});

test('a starting record combines juz and surahs', async () => {
    const services = await renderTeacher(`${PUPIL_PATH}/starting-record`);
    await pressLabel('29');
    await pressText('Surahs');
    await pressText('114. An-Nas');
    await pressLabel('Save 437 verses');
    expect(listCalls(services)).toMatchObject([
        { name: 'saveStartingRecord', surahs: [114], juzNumbers: [29] },
    ]);
});

describe('class progress', () => {
    test('shows each pupil’s verses a week', async () => {
        await renderTeacher('review/class-progress');
        expect(screen.getByLabelText('Verses a week, oldest first: 0, 0, 0, 12')).toBeOnTheScreen();
    });

    test('lists who has not been heard lately', async () => {
        await renderTeacher('review/class-progress');
        await pressByRole('radio', 'Not heard lately');
        expect(screen.getByText('Bilal Osman')).toBeOnTheScreen();
        expect(screen.queryByText('Maryam Khan')).toBeNull();
    });
});
