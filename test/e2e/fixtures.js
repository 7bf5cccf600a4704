import { test as baseTest, expect } from '@playwright/test';
import { openDevice } from '../support/browser/device.js';

export { expect };

/** `openDevice(options)` opens a phone. The test fails if any phone logs an error or leaves the machine. */
export const test = baseTest.extend({
    async openDevice({ browser }, provide, testInfo) {
        const devices = [];
        await provide(async (options) => {
            const device = await openDevice(browser, options);
            devices.push(device);
            return device;
        });
        const problems = devices.flatMap((device) => device.problems);
        for (const [index, { page, context }] of devices.entries()) {
            if (testInfo.status !== 'passed' && !page.isClosed())
                await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
            await context.close();
        }
        expect(problems, devices.flatMap((device) => device.refusedRequests).join('\n')).toEqual([]);
    },
});
