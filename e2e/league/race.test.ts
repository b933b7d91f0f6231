import { SECOND_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function isInSight(phone: Phone, words: string) {
    const { y, height } = (await phone.text(words).boundingBox())!;
    const tabBar = (await phone.role('tab', 'League').boundingBox())!;
    return y > 0 && y + height <= tabBar.y;
}

async function pullDown({ context, page }: Phone) {
    const device = await context.newCDPSession(page);
    for (const y of [200, 260, 320, 380]) {
        await device.send('Input.dispatchTouchEvent', {
            type: y === 200 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: 8, y }],
        });
    }
    await device.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
    });
}

test('in a division of 30, 1st, 20th and 30th see their row and gap without scrolling', async () => {
    const students = [];
    for (let rank = 1; rank <= 30; rank += 1) {
        const student = await world.student(`Seat ${rank}`);
        await student.study('Wed 08:00', 372 - 12 * rank);
        students.push(student);
    }
    for (const [rank, gap] of [
        [1, 'About 12 min ahead of Seat 2'],
        [20, '18 min to pass Seat 19'],
        [30, '18 min to pass Seat 29'],
    ] as const) {
        const phone = await students[rank - 1]!.phone();
        await phone.tab('League');
        expect(await isInSight(phone, gap)).toBe(true);
        expect(await isInSight(phone, `Seat ${rank} (you)`)).toBe(true);
        if (rank !== 30) continue;
        await phone.tap('Show 25 more');
        await phone.see('Seat 4');
    }
});

test('an open League follows its rivals, and the summary says what changed', async () => {
    const viewer = await world.student('Chaser');
    const rival = await world.student('Rival');
    const shy = await world.student('Shy');
    await viewer.study('Wed 08:00', 30);
    await shy.study('Wed 08:00', 42);
    const phone = await viewer.phone({ hasTouch: true });
    await phone.tab('League');
    await phone.see('Bronze · 2nd of 2');

    await rival.study('Wed 08:00', 60);
    await shy.call('PATCH', '/me', { shareLeaderboards: false });
    await phone.context.clock.fastForward(25 * SECOND_MS);
    await phone.see('36 min to pass Rival');
    await phone.notSee('Shy');

    // Well short of the next time that the screen would ask by itself.
    await shy.call('PATCH', '/me', { shareLeaderboards: true });
    await pullDown(phone);
    await phone.text('Bronze · 3rd of 3').waitFor({ timeout: 10 * SECOND_MS });

    await phone.tab('Focus');
    await world.goTo('Wed 17:00');
    await world.timeSession(phone, 40);
    await phone.see('Up 2 places to 1st');
});

test('an impossible day is explained, and correcting it puts the user back', async () => {
    const student = await world.student('Overnight');
    for (const start of ['Tue 00:00', 'Tue 06:00', 'Tue 12:00']) {
        await student.study(start, 360);
    }
    await student.study('Tue 20:00', 30, 1);
    await student.study('Wed 08:00', 4, 2);
    const phone = await student.phone();
    await phone.tab('League');
    await phone.see('185 points');
    await phone.see('–');
    await phone.tap(/^This week is off the boards/);
    await phone.see(/^This day has over 18 hours/);
    await phone
        .role('button', /^Biology .* count for points from 5 minutes\. \+0$/)
        .waitFor();
    await phone.tap(/^Physics .* \+5$/);
    await phone.tap(/^Correct this session/);
    await phone.tap('Delete session');
    await phone.tap('Delete');
    await phone.see('180 points');
    await phone.back();
    await phone.see('Platinum · 1st of 1');
    await phone.notSee('This week is off the boards');
});
