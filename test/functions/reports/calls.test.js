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
