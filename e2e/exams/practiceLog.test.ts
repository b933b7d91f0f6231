import { expect, test } from 'vitest';

import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function logPaper(phone: Phone, name: string, score: number) {
    await phone.tap('Add a paper I sat');
    await phone.type('Name', name);
    await phone.type('Mark', String(score));
    await phone.tap('Save');
}

async function openChemistry(phone: Phone) {
    await phone.tab('Progress');
    await phone.tap('Exams and marks');
    await phone.tab('Subjects');
    await phone.tap(/^Chemistry/);
}

test('papers of one date are drawn in the order that they were added, on any device', async () => {
    const student = await world.student('Backlog');
    const [phone, laptop] = [await student.phone(), await student.phone()];
    await openChemistry(phone);
    for (const [index, score] of [50, 55, 60, 65, 70].entries())
        await logPaper(phone, `${2024 - index} HSC`, score);
    await openChemistry(laptop);
    for (const device of [phone, laptop]) {
        await device.see('5 marks');
        expect(
            await device
                .role('img', /^Practice marks/)
                .getAttribute('aria-label')
        ).toBe('Practice marks, oldest first: 50%, 55%, 60%, 65%, 70%');
    }
});

test('a year gives no count of papers from a log that has not loaded', async () => {
    const student = await world.student('Uncounted', {
        segment: 'university',
        universityName: 'Sample University',
        units: ['Chemistry'],
    });
    await student.study('Wed 09:00', 30);
    const phone = await student.phone();
    await phone.context.route('**/practice-papers', (route) => route.abort());
    await phone.page.evaluate((key) => {
        localStorage.removeItem(key);
        addEventListener('pagehide', () => localStorage.removeItem(key));
    }, `account.${student.id}.cache`);
    await phone.page.reload();
    await openChemistry(phone);
    await phone.see('Your log hasn’t loaded');
    await logPaper(phone, '2024 final', 70);
    await phone.back();
    await phone.back();
    await phone.tap(/^Your year/);
    await phone.see('day studied');
    expect(await phone.text(/^practice paper/).count()).toBe(0);
    await phone.tap('Share sticker');
    await phone.see('1 day');
});
