import { expect, test } from 'vitest';

import { setUpWorld } from './support/world';

const world = setUpWorld();

// Runs in the page, and wraps each module as Metro defines it. A tap's answer
// is on its way to the screen once the page has changed.
const WATCHER = `{
    let define;
    let answering = false;
    window.ranInTaps = [];
    const watched = (factory) => (...parts) => {
        if (answering) ranInTaps.push(String(factory).slice(0, 400));
        return factory(...parts);
    };
    Object.defineProperty(window, '__d', {
        get: () => define && ((factory, ...rest) => define(watched(factory), ...rest)),
        set: (real) => (define = real),
    });
    addEventListener('click', () => (answering = true), true);
    new MutationObserver(() => (answering = false))
        .observe(document, { subtree: true, childList: true, characterData: true });
}`;

test('Start, Pause and Finish wait for no module’s first run', async () => {
    const phone = await (await world.student('Swift')).phone();
    await phone.context.addInitScript(WATCHER);
    await phone.page.reload();
    const ranInTaps = () => phone.page.evaluate<string[]>('ranInTaps');

    await phone.tap('Start');
    await world.pass(30);
    await phone.tap('Pause');
    await phone.tap('Finish');
    await phone.see('+5 points');
    // Add what is listed to routes/readyForTaps.ts.
    expect(await ranInTaps()).toEqual([]);

    // Other screens still wait until they are wanted.
    await phone.tap('Done');
    await phone.tab('Plan');
    expect(await ranInTaps()).not.toEqual([]);
});
