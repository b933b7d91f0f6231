import { expect, test } from 'vitest';

import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const MARKS = /^(Your best day this year|Daily goal reached|A full paper)$/;

async function marksAfter(phone: Phone, minutes: number) {
    await world.timeSession(phone, minutes);
    await phone.role('button', 'Done').waitFor();
    await phone.untilQuiet();
    const marks = await phone.page.getByText(MARKS).allInnerTexts();
    await phone.tap('Done');
    return marks;
}

test('only the sitting that reaches the goal, or passes the best day, is marked', async () => {
    const student = await world.student('Climber');
    await student.ask('PATCH /me', { dailyGoalMin: 40 });
    await world.goTo('Wed+1 16:00');
    for (const day of ['Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon+1'])
        await student.study(`${day} 09:00`, 30);
    await student.study('Tue+1 09:00', 50);
    await student.study('Tue+1 11:00', 20, 1);
    const phone = await student.phone();

    expect(await marksAfter(phone, 20)).toEqual([]);
    expect(await marksAfter(phone, 20)).toEqual(['Daily goal reached']);
    expect(await marksAfter(phone, 30)).toEqual([]);
    expect(await marksAfter(phone, 10)).toEqual(['Your best day this year']);
    expect(await marksAfter(phone, 10)).toEqual([]);
});
