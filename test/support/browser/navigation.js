import { expect } from '@playwright/test';

/** Waits until the current screen has a heading and no skeleton or spinner. */
export async function waitUntilLoaded({ page }) {
    const loadingIndicators = page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'));
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(loadingIndicators).toHaveCount(0);
}

/** Opens `path` through the browser's history, which is much faster than a page load. */
export async function openPath(device, path) {
    await device.page.evaluate(async (url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
        await new Promise(requestAnimationFrame);
    }, path);
    await waitUntilLoaded(device);
}
