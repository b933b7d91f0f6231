import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('the controls recede when untouched, and still answer the first tap', async () => {
    const phone = await (await world.student('Still')).phone();
    const pauseFill = () =>
        phone
            .role('button', 'Pause')
            .evaluate((button) => getComputedStyle(button).backgroundColor);
    await phone.tap('Start');
    const filled = await pauseFill();
    await phone.context.clock.runFor(9000);
    await expect.poll(pauseFill).not.toBe(filled);
    await phone.tap('Pause');
    await phone.tap('Resume');
    expect(await pauseFill()).toBe(filled);
});

test('on its side, a pause’s deadline and the summary’s points need no scrolling', async () => {
    const student = await world.student('Sideways');
    await student.ask('PATCH /me', { lengthMin: 50, dailyGoalMin: 20 });
    const phone = await student.phone({
        viewport: { width: 844, height: 390 },
    });
    const isWhole = (words: RegExp) =>
        phone
            .text(words)
            .evaluate(
                (line) =>
                    new Promise((resolve) =>
                        new IntersectionObserver(([seen]) =>
                            resolve(seen!.intersectionRatio > 0.99)
                        ).observe(line)
                    )
            );
    await phone.tap('Start');
    await world.pass(30);
    await phone.tap('Pause');
    expect(await isWhole(/Saved at/)).toBe(true);
    await phone.tap('Finish');
    await phone.role('button', 'Done').waitFor();
    expect(await isWhole(/^\+5 points$/)).toBe(true);
});
