import { act, screen } from '@testing-library/react-native';
import { useNotificationStore } from '../../../src/context/notificationStore';
import { createMemoryPushGateway } from '../../support/memoryPushGateway';
import { advanceTime, flushUpdates, renderApp } from './renderApp';

// Longer than the delays before a delivery and before the query cache is saved.
const SETTLE_TIME_MS = 300;

beforeEach(() => useNotificationStore.setState(useNotificationStore.getInitialState()));

export const listTitles = (notifications) => notifications.map(({ title }) => title);

export async function waitForDelivery() {
    await flushUpdates();
    await advanceTime(SETTLE_TIME_MS);
}

/** renderApp, by default as the student with permission. Passing an earlier `pushGateway` restarts that phone's app. */
export async function renderNotifyingApp({
    userId = 'student',
    preferences,
    records,
    pushGateway = createMemoryPushGateway({ permission: 'granted' }),
    ...options
} = {}) {
    const preferenceRecords = { [`/users/${userId}/notificationPrefs`]: [{ id: 'default', ...preferences }] };
    const services = await renderApp({
        userId,
        records: { ...preferenceRecords, ...records },
        services: { pushGateway },
        ...options,
    });
    await waitForDelivery();
    return {
        ...services,
        closeApp: screen.unmount,
        async setRecords(recordsByCollection) {
            await act(async () => {
                Object.entries(recordsByCollection).forEach((entry) => services.backend.setRecords(...entry));
            });
            await waitForDelivery();
        },
    };
}
