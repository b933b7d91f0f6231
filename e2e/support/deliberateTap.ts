// A test can tap what has just appeared under its last tap sooner than a person
// could see it, and the app rightly takes that for a double tap.
import type { BrowserContext, Locator, Page } from 'playwright-core';

import { SECOND_TAP } from '../../mobile-app/hooks/secondTap';

// Runs in the page. Kept as text, since tsx adds helpers to functions. Its
// timer starts a frame after the app's, so it ends later however busy the CPU.
const WATCHER = `
    addEventListener('click', ({ pageX, pageY }) => {
        const over = new Promise((resolve) =>
            requestAnimationFrame(() =>
                requestAnimationFrame(() => setTimeout(resolve, ${SECOND_TAP.withinMs}))));
        window.lastTapOver = over;
        window.clearOfLastTap = (target) => {
            target.scrollIntoViewIfNeeded();
            const { x, y, width, height } = target.getBoundingClientRect();
            const apart = Math.hypot(x + width / 2 - pageX, y + height / 2 - pageY);
            // With room for a layout that is still settling.
            if (apart < ${SECOND_TAP.withinPoints * 2}) return over;
        };
    }, true);
`;

type Watched = { clearOfLastTap?(target: Element): Promise<void> | undefined };

export const watchTaps = (context: BrowserContext) =>
    context.addInitScript(WATCHER);

/** Waits until the next tap, wherever it lands, is not a second one. */
export const untilTapOver = (page: Page) => page.evaluate('window.lastTapOver');

/** Waits only when the target lies under a tap of a moment ago. */
export async function tapDeliberately(target: Locator) {
    await target.evaluate((element) =>
        (window as Watched).clearOfLastTap?.(element)
    );
    await target.click();
}
