import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const SEVEN_SUBJECTS = [
    'english-advanced',
    'mathematics-extension-1',
    'mathematics-advanced',
    'earth-and-environmental-science',
    'modern-history',
    'community-and-family-studies',
    'chemistry',
].map((name) => `hsc-${name}`);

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

test.each([
    [375, 553],
    [683, 384],
    [900, 560],
    [1366, 625],
])(
    'at %i×%i, Start and the choice of seven subjects are whole without scrolling',
    async (width, height) => {
        const student = await world.student(`Seven${width}`, {
            subjectIds: SEVEN_SUBJECTS,
        });
        await student.ask('PATCH /me', { dailyGoalMin: 180 });
        await student.ask('POST /exams', {
            id: randomUUID(),
            subjectId: SEVEN_SUBJECTS[1],
            name: 'Trial',
            date: world.date('Fri'),
        });
        const phone = await student.phone({ viewport: { width, height } });
        await phone.see(/Exam in 2 days/);

        const folded = phone.role('button', /^Subject: /);
        const controls = phone.page
            .getByRole('radio')
            .or(folded)
            .or(phone.role('button', 'Start'));
        const cutOff = await controls.evaluateAll((all) =>
            all
                .filter((control) => {
                    const { x, width, bottom } =
                        control.getBoundingClientRect();
                    return !control.contains(
                        document.elementFromPoint(x + width / 2, bottom - 1)
                    );
                })
                .map((control) => control.ariaLabel)
        );
        expect(cutOff).toEqual([]);

        if (await folded.isVisible()) await phone.tap(/^Subject: /);
        await phone.tap('Chemistry', 'radio');
        await phone.tap('Start');
        await phone.role('heading', 'Chemistry').waitFor();
    }
);
