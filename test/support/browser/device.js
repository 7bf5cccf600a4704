import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../../../functions/src/core/store.js';
import { getEmail } from '../school.js';
import { installCanvasCamera } from './camera.js';
import { APP_ORIGIN } from './site.js';

const LOCAL_URL_PATTERN = /^(data:|blob:|tel:|http:\/\/127\.0\.0\.1[:/])/;

/** What Chromium logs when the policy in public/index.html stops the Firestore SDK's ping. */
const BLOCKED_PING_PATTERN = /cleardot\.gif.*Content Security Policy/;

/** What Chromium and the Firestore SDK log while there is no network. */
export const NETWORK_ERROR_PATTERN = /net::ERR_|Could not reach Cloud Firestore backend/;

/** What Chromium logs for a call that the server refused. */
export const REFUSED_CALL_PATTERN = /responded with a status of 4\d\d/;

/** One person's phone: a browser context with its own storage. `problems` must stay empty. */
class Device {
    errors = [];
    externalRequests = [];
    refusedRequests = [];
    expectedErrorPatterns = [BLOCKED_PING_PATTERN];

    constructor(context, hasServiceWorker) {
        this.hasServiceWorker = hasServiceWorker;
        this.context = context;
        context.on('weberror', (webError) => this.errors.push(`Uncaught error: ${webError.error().stack}`));
        context.on('console', (message) => {
            const isExpected = this.expectedErrorPatterns.some((pattern) => pattern.test(message.text()));
            if (message.type() === 'error' && !isExpected)
                this.errors.push(`Console error: ${message.text()} ${message.location().url}`);
        });
        context.on('response', (response) => {
            if (response.status() >= 400)
                this.refusedRequests.push(
                    `${response.status()} ${response.url()} ${response.request().postData()}`,
                );
        });
        context.on('request', (request) => {
            if (!LOCAL_URL_PATTERN.test(request.url())) this.externalRequests.push(request);
        });
    }

    get problems() {
        const sentRequests = this.externalRequests.filter(
            (request) => request.failure()?.errorText !== 'csp',
        );
        return [...this.errors, ...sentRequests.map((request) => `External request: ${request.url()}`)];
    }

    expectConsoleError(pattern) {
        this.expectedErrorPatterns.push(pattern);
    }

    setOffline(isOffline) {
        this.expectConsoleError(NETWORK_ERROR_PATTERN);
        return this.context.setOffline(isOffline);
    }

    /** Waits until the device holds `text`, and the app's own files if `serviceWorkers` is 'allow'. */
    async waitUntilStored(text) {
        await this.page.waitForFunction(
            (expectedText) => JSON.stringify(localStorage).includes(expectedText),
            text,
        );
        if (this.hasServiceWorker) await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    }

    /** Kills the app without warning and opens it again. Only its storage survives. */
    async restartApp(path = '/') {
        const oldPage = this.page;
        this.page = await this.context.newPage();
        await oldPage.close();
        await this.page.goto(path);
    }

    getButton(name) {
        return this.page.getByRole('button', { name, exact: true });
    }

    getField(label) {
        return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
    }

    /** Ignores the screens that the navigators keep mounted behind the current one. */
    getText(text) {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden="true"] *)'))
            .filter({ visible: true });
    }

    openTab(name) {
        return this.page.getByRole('tab', { name }).click();
    }

    /** Signs in through a real link, as someone who asked for it on another device. */
    async signIn(userId) {
        const auth = getAuth(getAdminApp());
        const email = getEmail(userId);
        await auth.importUsers([{ uid: userId, email, emailVerified: true }]);
        await this.page.goto(
            await auth.generateSignInWithEmailLink(email, { url: APP_ORIGIN, handleCodeInApp: true }),
        );
        const emailField = this.page.getByRole('textbox').and(this.page.locator('[autocomplete="email"]'));
        await emailField.fill(email);
        await emailField.press('Enter');
        await emailField.waitFor({ state: 'detached' });
    }
}

/** Opens the app, signed in if there is a `userId`. `prepareContext` runs before the first page loads. */
export async function openDevice(
    browser,
    { userId, path, hasCamera = false, prepareContext, ...contextOptions } = {},
) {
    const context = await browser.newContext({
        baseURL: APP_ORIGIN,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        serviceWorkers: 'block',
        ...contextOptions,
    });
    const device = new Device(context, contextOptions.serviceWorkers === 'allow');
    if (hasCamera) await context.addInitScript(installCanvasCamera);
    await prepareContext?.(context);
    device.page = await context.newPage();
    if (userId) await device.signIn(userId);
    if (path || !userId) await device.page.goto(path ?? '/');
    return device;
}
