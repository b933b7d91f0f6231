import type { Page } from 'playwright-core';

const MOST_TABS = 80;

/** Runs in the page. */
function describeFocus() {
    const focused = document.activeElement as HTMLElement;
    const isRinged = (element: Element) => {
        const { outlineStyle, outlineWidth } = getComputedStyle(element);
        return outlineStyle !== 'none' && parseFloat(outlineWidth) >= 2;
    };
    const { x, y, width, height } = focused.getBoundingClientRect();
    const atCentre = document.elementFromPoint(x + width / 2, y + height / 2);
    const hasCaret = focused.matches('textarea, input:not([role="switch"])');
    const isOutside = focused === document.body;
    const around = focused.parentElement!;
    const isMarked = hasCaret || isRinged(focused) || isRinged(around);
    return {
        name:
            focused.ariaLabel ?? focused.innerText.replace(/\s+/g, ' ').trim(),
        html: focused.outerHTML.slice(0, 200),
        isControl: focused.matches('button, input, textarea, [role]'),
        isOutside,
        isUnseen: !isOutside && !(isMarked && around.contains(atCentre)),
    };
}

/** Tabs through a whole screen, and names each stop that does not show the focus. */
export async function unseenStops(page: Page) {
    const faults = new Set<string>();
    for (let tabs = 0, laps = 0; tabs < MOST_TABS && laps < 2; tabs += 1) {
        await page.keyboard.press('Tab');
        const { isOutside, isUnseen, html } =
            await page.evaluate(describeFocus);
        if (isOutside) laps += 1;
        if (isUnseen) faults.add(`focus unseen: ${html}`);
    }
    return [...faults];
}

/** Uses a page as someone without a pointer does. Every stop must show where it is. */
export function keyboardOf(page: Page) {
    const keys = {
        press: (key: string) => page.keyboard.press(key),
        type: (text: string) => page.keyboard.type(text),
        focused: async () => (await page.evaluate(describeFocus)).name,
        async tabTo(wanted: string | RegExp) {
            const passed: string[] = [];
            while (passed.length < MOST_TABS) {
                await keys.press('Tab');
                const stop = await page.evaluate(describeFocus);
                const { name } = stop;
                passed.push(name.slice(0, 30));
                if (stop.isUnseen)
                    throw new Error(`The focus cannot be seen on ${stop.html}`);
                const matches =
                    typeof wanted === 'string'
                        ? name === wanted
                        : wanted.test(name);
                if (matches && stop.isControl) return;
            }
            throw new Error(
                `Tab never reached ${wanted}: ${passed.join(', ')}`
            );
        },
        async choose(name: string | RegExp, key = 'Enter') {
            await keys.tabTo(name);
            await keys.press(key);
        },
    };
    return keys;
}
