import { noticesByAudience } from '../../../functions/src/domain/notifications/queries.js';
import { eraseStudent } from '../../../functions/src/notifications/lifecycle.js';
import { createPushGateway } from '../../../functions/src/notifications/pushGateway.js';
import { createSchool } from '../../support/school.js';

const NOTICE = {
    id: 'notice-a',
    audience: 's:maryam',
    titleKey: 'title',
    bodyKey: 'body',
    route: { name: 'Today' },
};

let school;

function runWithGateway(callback) {
    return school.store.runTransaction(async (transaction) =>
        callback(createPushGateway(transaction, school.now)),
    );
}

const listNotices = (audience) => school.store.query(noticesByAudience, { audience });

beforeEach(async () => {
    school = await createSchool();
});

test('scheduling an id again changes nothing', async () => {
    await runWithGateway((gateway) => gateway.schedule(NOTICE));
    const expectedNotices = await listNotices('s:maryam');
    await runWithGateway((gateway) => gateway.schedule({ ...NOTICE, titleKey: 'other' }));
    expect(await listNotices('s:maryam')).toEqual(expectedNotices);
});

test('a cancelled id can be sent again', async () => {
    await runWithGateway((gateway) => gateway.schedule(NOTICE));
    await runWithGateway((gateway) => gateway.cancel(NOTICE.id));
    await runWithGateway((gateway) => gateway.schedule(NOTICE));
    expect(await listNotices('s:maryam')).toEqual([expect.not.objectContaining({ isCancelled: true })]);
});

test('erasing a student deletes more than a page of their notices, and nobody else’s', async () => {
    const notices = Array.from({ length: noticesByAudience.limit + 1 }, (_, index) => ({
        ...NOTICE,
        id: `notice-${index}`,
    }));
    await school.writeRecords('notices', [...notices, { ...NOTICE, audience: 's:yusuf' }]);
    await eraseStudent(school.store, { studentId: 'maryam' });
    expect(await listNotices('s:maryam')).toEqual([]);
    expect(await listNotices('s:yusuf')).toHaveLength(1);
});
