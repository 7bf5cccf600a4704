import { countOutboxItems } from '../support/browser/faults.js';
import { getVerseStatuses } from '../support/memorisation.js';
import { restoreStoredSample } from '../support/storedSample.js';
import { STORED_SAMPLE } from '../support/storedSampleFiles.js';
import { getAssignment } from '../support/tasks.js';
import { expect, test } from './fixtures.js';

/** Signs in, then restarts the app on the sampled storage and waits until its outbox is empty. */
async function syncStoredDevice(openDevice, entriesByKey) {
    const device = await openDevice({ userId: entriesByKey['rehal/auth'].state.user.userId });
    await device.context.addInitScript((entries) => {
        // A new page starts on about:blank, which has no storage.
        if (!window.isSecureContext) return;
        for (const [key, entry] of entries) localStorage.setItem(key, JSON.stringify(entry));
    }, Object.entries(entriesByKey));
    await device.restartApp();
    await expect.poll(() => countOutboxItems(device)).toBe(0);
    return device;
}

test('everything that version 1 queued reaches its stored records', async ({ openDevice }) => {
    const classroom = await restoreStoredSample(STORED_SAMPLE);
    const { store } = classroom.school;
    const [{ studentId, userId }, classmate] = classroom.students;

    await syncStoredDevice(openDevice, STORED_SAMPLE.teacherDevice);
    const student = await syncStoredDevice(openDevice, STORED_SAMPLE.studentDevice);

    expect((await store.get('progress', classmate.studentId)).totals).toMatchObject({ late: 1, absent: 1 });
    expect(await getAssignment(classroom, STORED_SAMPLE.taskId, studentId)).toMatchObject({
        status: 'submitted',
        note: 'I found twelve',
    });
    await expect
        .poll(() => getVerseStatuses(classroom, studentId, 108))
        .toEqual(Array(3).fill('self_marked'));
    expect((await store.get('remembranceCounts', `${studentId}_2026-01-12`)).counts).toEqual({
        'morning-al-ikhlas': 3,
    });
    expect((await store.get(`/users/${userId}/notificationPrefs`, 'default')).announcements).toBe(false);
    // The stored 20, and 5 for the queued mark. Counts that arrive this late earn nothing.
    await student.openTab('Progress');
    await expect(student.page.getByTestId('points-total')).toHaveText('25');
});
