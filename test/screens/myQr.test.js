import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { NOW, STUDENT_ID } from './support/records';
import { advanceTime, flushUpdates, renderApp, setDeviceState } from './support/renderApp';

async function renderMyQr(records) {
    // The expiry is in this phone's past, as it is for a phone whose clock is fast.
    const issueQrToken = jest.fn(() => ({ nonce: `nonce-${issueQrToken.mock.calls.length}`, expiresAt: 0 }));
    const services = await renderApp({ userId: 'student', path: 'my-qr', records, calls: { issueQrToken } });
    return { ...services, issueQrToken };
}

const getPayload = () => screen.UNSAFE_queryByType(QRCode)?.props.value;
const buildProgress = (nonce) => [
    { id: STUDENT_ID, points: 2, lastScan: { nonce, status: 'late', at: NOW } },
];

test('the code changes every 30 s, whatever the phone’s clock says', async () => {
    await renderMyQr();
    await advanceTime(29_000);
    expect(getPayload()).toBe('iq1:nonce-1');
    await advanceTime(1100);
    expect(getPayload()).toBe('iq1:nonce-2');
});

test('while the next code is slow, the last one stays until its 45 s are up', async () => {
    const { issueQrToken } = await renderMyQr();
    issueQrToken.mockReturnValue(new Promise(() => {}));
    await advanceTime(44_000);
    expect(getPayload()).toBe('iq1:nonce-1');
    await advanceTime(1100);
    expect(getPayload()).toBeUndefined();
});

test('no code is fetched while the app is hidden', async () => {
    const { issueQrToken } = await renderMyQr();
    await setDeviceState({ isForeground: false });
    await advanceTime(120_000);
    expect(issueQrToken).toHaveBeenCalledTimes(1);
});

test('the screen is kept bright only while the code shows', async () => {
    const { display } = await renderMyQr();
    const restoreBrightness = display.keepScreenBright.mock.results[0].value;
    expect(restoreBrightness).not.toHaveBeenCalled();
    await setDeviceState({ isForeground: false });
    expect(restoreBrightness).toHaveBeenCalled();
});

test('a scan of the code turns it into a confirmation with the points', async () => {
    const { backend } = await renderMyQr();
    act(() => backend.setRecords('progress', buildProgress('nonce-1')));
    await flushUpdates();
    expect(screen.getByText('+2 points')).toBeOnTheScreen();
    expect(getPayload()).toBeUndefined();
});

test('a scan from an earlier lesson confirms nothing', async () => {
    await renderMyQr({ progress: buildProgress('earlier-nonce') });
    expect(getPayload()).toBe('iq1:nonce-1');
});
