import { expect } from '@playwright/test';
import { NETWORK_ERROR_PATTERN } from './device.js';

const WRITE_URL_PATTERN = /documents:commit|\/us-central1\//;

/**
 * Holds each commit or call whose URL or body contains `requestText`.
 * Resolves to a function that waits for the next held route.
 */
export async function holdWrites(device, requestText) {
    const heldRoutes = [];
    device.expectConsoleError(NETWORK_ERROR_PATTERN);
    // The rules deny the replay of a create that did arrive, with 403.
    device.expectConsoleError(/status of (403|503)/);
    await device.context.route(WRITE_URL_PATTERN, async (route) => {
        const request = route.request();
        if (`${request.url()} ${request.postData()}`.includes(requestText)) heldRoutes.push(route);
        else await route.continue();
    });
    return async function takeRoute() {
        await expect.poll(() => heldRoutes.length, { intervals: [50] }).toBeGreaterThan(0);
        return heldRoutes.shift();
    };
}

export function dropRequest(route) {
    return route.abort('internetdisconnected');
}

export function respondUnavailable(route) {
    return route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE', message: 'Unavailable' } } });
}

/** The server does the work, and the connection drops before its response. */
export async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
}

/** The server does the work, and the page reloads while it waits for the response. */
export async function reloadBeforeResponse(route, device) {
    await route.fetch();
    await device.page.reload();
}

/** Counts the waiting items, and the rejected ones that have not been dismissed. */
export function countOutboxItems(device) {
    return device.page.evaluate(
        () => Object.keys(localStorage).filter((key) => key.startsWith('rehal/outbox/')).length,
    );
}
