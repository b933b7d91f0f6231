import { expect, onTestFinished, test } from 'vitest';

import { launchChromium } from '../support/browser';
import { lacksPrograms, startDesktop } from '../support/desktop';
import { setHidden } from '../support/installed';
import { mediaCardOn } from '../support/mediaCard';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const secondsOf = (digits: string) =>
    digits.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

test.skipIf(lacksPrograms('chromium', 'playerctl'))(
    'the system’s card follows the timer, and cannot change it',
    async () => {
        const desktop = await startDesktop();
        const browser = await launchChromium(
            ['--disable-background-networking'],
            desktop
        );
        onTestFinished(() => browser.close());
        const card = mediaCardOn(desktop);
        const student = await world.student('Locked');
        const phone = await student.phone({
            browser,
            hasTouch: true,
            isMobile: true,
        });

        async function expectCard(status: string, words: RegExp) {
            await expect.poll(card.read).toMatchObject({
                status,
                title: 'Chemistry',
                words: expect.stringMatching(words),
                lengthSeconds: 25 * 60,
            });
            // The digits round up, so half a second is added to find their middle.
            const gap = async () => {
                const [shown, digits] = await Promise.all([
                    card.read(),
                    phone.digits(),
                ]);
                return Math.abs(
                    25 * 60 - secondsOf(digits) + 0.5 - shown!.seconds
                );
            };
            await expect.poll(gap, { timeout: 5000 }).toBeLessThan(1);
        }
        const expectPlaying = () =>
            expectCard('Playing', /^Focusing until 16:\d\d$/);

        await phone.tap('Length: Open');
        await phone.tap('25 min', 'radio');
        await phone.tap('Start');
        await phone.role('button', 'Show on Lock Screen').waitFor();
        expect(await card.read()).toBeNull();
        await phone.tap('Show on Lock Screen');
        await expectPlaying();

        await world.pass(7);
        await phone.tap('Pause');
        await expectCard('Paused', /^Paused, 17:\d\d left · Saved at 16:37/);
        await card.press('play');
        await world.pass(3);
        await expectCard('Paused', /^Paused, 17:/);
        await phone.tap('Resume');
        await expectPlaying();

        await phone.page.reload();
        await phone.text('Chemistry').click();
        await expectPlaying();
        await card.press('position', '1400');
        await expectPlaying();

        await card.press('pause');
        await expect
            .poll(card.read)
            .toMatchObject({ words: 'Sound off · timer still running' });
        await setHidden(phone.page, true);
        await world.pass(5);
        await setHidden(phone.page, false);
        await expectCard('Paused', /^Sound off/);
        await world.pass(2);
        await card.press('play');
        await expectPlaying();

        await phone.tap('Finish');
        await expect.poll(card.read).toBeNull();
        await phone.see('14 min');
    }
);
