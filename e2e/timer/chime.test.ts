import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a countdown shows in the tab’s title, and chimes once with no permission', async () => {
    const phone = await (await world.student('Chimer')).phone();
    const { page } = phone;
    const sounds: string[] = [];
    await page.exposeFunction('noteSound', (state: string) =>
        sounds.push(state)
    );
    await page.evaluate(`{
        const { start } = AudioBufferSourceNode.prototype;
        AudioBufferSourceNode.prototype.start = function () {
            noteSound(this.context.state);
            start.call(this);
        };
    }`);
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    // Only the page's clock runs on, and a reply from the server would undo that.
    await phone.cutApi();
    await phone.tap('Start');
    await expect.poll(() => page.title()).toMatch(/^2\d:\d\d left · Chemistry/);

    await page.clock.fastForward('24:00');
    expect(sounds).toEqual([]);
    await page.clock.fastForward('01:00');
    await expect.poll(() => page.title()).toMatch(/^00:\d\d over · Chemistry/);
    await expect.poll(() => sounds).toEqual(['running']);
});
