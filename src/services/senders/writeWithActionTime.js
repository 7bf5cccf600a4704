import { getErrorCode } from '../../utils/describeError';

// An item sent this soon after it was queued takes the server's time, whatever the phone's clock says.
const ONLINE_SEND_WINDOW_MS = 20_000;

/** Calls `write` with the time at which the user acted: the server's if online, and otherwise the phone's. */
export async function writeWithActionTime({ backend, queuedAt }, write) {
    const isSentPromptly = Math.abs(Date.now() - queuedAt) < ONLINE_SEND_WINDOW_MS;
    try {
        await write(isSentPromptly ? backend.serverTime : queuedAt);
    } catch (error) {
        if (getErrorCode(error) !== 'permission-denied') throw error;
        // The rules deny an impossible time, which a phone with a wrong clock produces.
        await write(backend.serverTime);
    }
}
