import { callAsAdmin, createInviteCode } from '../../support/people.js';
import { createSchool } from '../../support/school.js';

test('stores the threshold and keeps the institution’s other fields', async () => {
    const school = await createSchool();
    const institution = await school.store.getInstitution();
    await callAsAdmin(school, 'setAttentionThreshold', { attentionPercent: 90 });
    expect(await school.store.getInstitution()).toEqual({ ...institution, attentionPercent: 90 });
});

test.each([-1, 101, 80.5, '80', null])('rejects the threshold %p', async (attentionPercent) => {
    const call = callAsAdmin(await createSchool(), 'setAttentionThreshold', { attentionPercent });
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});

test.each([
    { collection: 'remembranceCounts' },
    { collection: '/cards' },
    { collection: 'students', limit: 501 },
    { collection: 'students', cursor: 'a/b' },
])('rejects the export page %j', async (input) => {
    const call = callAsAdmin(await createSchool(), 'readExportPage', input);
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('does not export another institution’s invites', async () => {
    await createInviteCode(await createSchool());
    const page = await callAsAdmin(await createSchool(), 'readExportPage', { collection: 'invites' });
    expect(page).toEqual({ records: [], nextCursor: null });
});

test('a collection of large documents is exported whole, in small pages', async () => {
    const school = await createSchool();
    const records = Array.from({ length: 30 }, (_, index) => ({ id: `student-${index}`, points: index }));
    await school.writeRecords('progress', records);
    const readPage = (cursor) => callAsAdmin(school, 'readExportPage', { collection: 'progress', cursor });

    const firstPage = await readPage(null);
    const secondPage = await readPage(firstPage.nextCursor);

    expect([firstPage, secondPage].map((page) => page.records.length)).toEqual([25, 5]);
    expect(secondPage.nextCursor).toBeNull();
});
