import { getAuth } from 'firebase-admin/auth';
import { getAdminApp, getDatabase } from '../../../functions/src/core/store.js';
import { addStudent, createInviteCode, joinWithCode, removeMember } from '../../support/people.js';
import { callFunction, createSchool, createUserId, getEmail } from '../../support/school.js';
import {
    createFixture,
    expectRefusal,
    getMembership,
    getStudent,
    joinWithToken,
    listPathsContaining,
} from './support.js';

const deleteAccount = (userId, input = {}) => callFunction('deleteAccount', userId, input);

test('deletes the Auth user of a login with no membership', async () => {
    const auth = getAuth(getAdminApp());
    const { uid } = await auth.createUser({ uid: createUserId() });
    await deleteAccount(uid);
    await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deletes the user document and its subcollections', async () => {
    const userRef = getDatabase().collection('users').doc(createUserId());
    const refs = [userRef, userRef.collection('devices').doc('phone')];
    await Promise.all(refs.map((ref) => ref.set({ displayName: 'Sami' })));
    await deleteAccount(userRef.id);
    expect((await getDatabase().getAll(...refs)).map((snapshot) => snapshot.exists)).toEqual([false, false]);
});

test.each(['active', 'removed'])('leaves no name or address of a teacher who is %s', async (status) => {
    const { school, teacherId } = await createFixture();
    if (status === 'removed') await removeMember(school, teacherId);
    await deleteAccount(teacherId);
    expect(await listPathsContaining(school, new RegExp(`kareem|${getEmail(teacherId)}`, 'i'))).toEqual([]);
});

test('leaves a held student on the register, without a login', async () => {
    const { school, classId, maryam } = await createFixture();
    await deleteAccount(maryam.userId);
    expect(await getStudent(school, maryam.studentId)).toMatchObject({ holderId: null, classIds: [classId] });
    expect(await getMembership(school, maryam.userId)).toBeNull();
});

test('revokes the codes that an administrator could have seen', async () => {
    const { school } = await createFixture();
    await school.addStaff({ role: 'admin' });
    const code = await createInviteCode(school, { role: 'admin' });
    await deleteAccount(school.adminId);
    await expectRefusal(joinWithCode(school, code), 'errors.inviteRevoked');
});

test('refuses the last administrator of other members, and changes no institution', async () => {
    const { school } = await createFixture();
    const otherSchool = await createSchool();
    await otherSchool.addStaff({ userId: school.adminId });
    await expectRefusal(deleteAccount(school.adminId, { deletesInstitutions: true }), 'errors.lastAdminOf');
    expect((await getMembership(otherSchool, school.adminId)).status).toBe('active');
});

describe('after a removed member deletes their account, an old class code', () => {
    async function joinAfterDeletion(chooseEmail) {
        const { school, classId, maryam } = await createFixture();
        const code = await createInviteCode(school, { classId, uses: 30 });
        await removeMember(school, maryam.userId);
        await school.call('deleteAccount', maryam.userId);
        return joinWithToken(school, code, { email: chooseEmail(maryam.userId), email_verified: true });
    }

    test('refuses a new login with the same address', async () => {
        await expectRefusal(joinAfterDeletion(getEmail), 'errors.memberRemoved');
    });

    test('admits another family', async () => {
        await expect(joinAfterDeletion(() => 'other@example.com')).resolves.toEqual(expect.any(String));
    });
});

describe('for an institution’s only member', () => {
    test('names the institution and deletes nothing without deletesInstitutions', async () => {
        const school = await createSchool();
        await expect(deleteAccount(school.adminId)).rejects.toMatchObject({
            details: { soleMemberInstitutionNames: ['Al-Noor Madrasah'] },
        });
        expect((await getMembership(school, school.adminId)).status).toBe('active');
    });

    test('deletes every record with deletesInstitutions', async () => {
        const school = await createSchool();
        await addStudent(school, 'Zayd Malik', { classIds: [await school.addClass()] });
        await deleteAccount(school.adminId, { deletesInstitutions: true });
        expect(await listPathsContaining(school, /./)).toEqual([]);
    });
});
