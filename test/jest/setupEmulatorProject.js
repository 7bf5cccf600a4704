import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run these tests with "npm run test:server".');
}

// Scheduled functions span institutions, so test files that run in parallel must not share a project.
process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;

afterAll(async () => {
    for (const app of getApps()) {
        await getFirestore(app).terminate();
        await deleteApp(app);
    }
});
