import type { BrowserContext, Page, Request } from 'playwright-core';

// Runs in the page. Kept as text, since tsx adds helpers to functions.
const NEXT_FRAMES = `new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)))`;

/** Returns a wait that ends once a page has no call under way, and has drawn. */
export function watchCalls(context: BrowserContext) {
    const underWay = new Set<Request>();
    context.on('request', (request) => {
        // The Lock Screen's track loads for as long as it plays.
        if (request.resourceType() !== 'media') underWay.add(request);
    });
    context.on('requestfinished', (request) => underWay.delete(request));
    context.on('requestfailed', (request) => underWay.delete(request));

    return async (page: Page) => {
        const isBusy = () =>
            [...underWay].some((request) => request.frame().page() === page);
        // A reply may lead to another call, so it takes two quiet looks running.
        for (let quietLooks = 0; quietLooks < 2;) {
            await page.evaluate(NEXT_FRAMES);
            quietLooks = isBusy() ? 0 : quietLooks + 1;
        }
    };
}
