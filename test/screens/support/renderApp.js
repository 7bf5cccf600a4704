import { act, cleanup, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import AppShell from '../../../src/components/common/AppShell';
import { useAuthStore } from '../../../src/context/authStore';
import { useDeviceStore } from '../../../src/context/deviceStore';
import { useFeedbackStore } from '../../../src/context/feedbackStore';
import { ServicesContext } from '../../../src/context/ServicesContext';
import SignedInApp from '../../../src/navigation/SignedInApp';
import { deviceStorage } from '../../../src/services/deviceStorage';
import { createDeviceServices } from './deviceServices';
import { createMemoryBackend } from './memoryBackend';
import { BASE_RECORDS, NOW } from './records';

const SETTLE_STEP_COUNT = 8;

beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    jest.spyOn(console, 'error').mockClear();
    await deviceStorage.clear();
    [useAuthStore, useDeviceStore, useFeedbackStore].forEach((store) =>
        store.setState(store.getInitialState()),
    );
});

afterEach(() => {
    cleanup();
    jest.clearAllTimers();
    expect(console.error).not.toHaveBeenCalled();
});

export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets chains of effects, promises and zero-delay timers finish. */
export async function flushUpdates() {
    for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(1);
}

export async function setDeviceState(state) {
    act(() => useDeviceStore.setState(state));
    await flushUpdates();
}

export async function answerDialog(isConfirmed) {
    act(() => useFeedbackStore.getState().dialog.answer(isConfirmed));
    await flushUpdates();
}

/** Renders the signed-in app at `path`, with its real navigators. Resolves to its services. */
export async function renderApp({ userId, path = '', records = {}, calls, services: overrides = {} }) {
    const backend = createMemoryBackend({ records: { ...BASE_RECORDS, ...records }, calls });
    const services = { ...createDeviceServices(), backend, ...overrides };
    useAuthStore.setState({ user: { userId, email: `${userId}@example.com` } });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`rehal://${path}`);
    render(
        <ServicesContext value={services}>
            <AppShell>
                <SignedInApp userId={userId} />
            </AppShell>
        </ServicesContext>,
    );
    await flushUpdates();
    return services;
}
