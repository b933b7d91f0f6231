import { expect, test } from 'vitest';

import { runSql } from '../../api/test/database';
import { newTimer } from '../../testing/students';
import { tapDeliberately } from '../support/deliberateTap';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function openSquad(phone: Phone) {
    await phone.tab('Squads');
    await phone.tap(/^Library/);
    await phone.see('Members');
}

/** An admin and a member of one squad, each with a phone. */
async function pair(adminName: string, memberName: string) {
    const [admin, member] = [
        await world.student(adminName),
        await world.student(memberName),
    ];
    const squad = await admin.call('POST', '/squads', { name: 'Library' });
    await member.call('POST', '/squads/join', { inviteCode: squad.inviteCode });
    return {
        admin,
        member,
        squad,
        adminPhone: await admin.phone(),
        memberPhone: await member.phone(),
    };
}

const moderate = (sql: string) => runSql(world.server.database, sql);

const dot = (phone: Phone, name: string) =>
    phone.role('img', `${name} is studying`);

test('create a squad, copy its invite, and join with it as pasted', async () => {
    const founder = await (await world.student('Founder')).phone();
    await founder.tab('Squads');
    await founder.tap('Create');
    await founder.type('Squad name', '12 <Chem> 🧪');
    await founder.tap('Create squad');
    await founder.tap(/^Invite/);
    await founder.see('Invite copied. Paste it into a chat.');
    const invite = await founder.page.evaluate(() =>
        navigator.clipboard.readText()
    );
    expect(invite).toContain(`${world.server.url}/join/`);

    const joiner = await (await world.student('Joiner')).phone();
    await joiner.tab('Squads');
    await joiner.tap('Join');
    await joiner.type('Invite code', invite);
    await joiner.role('heading', '12 <Chem> 🧪').waitFor();
    await founder.see('Joiner');
    await founder.see(/^You’re its only admin/);
    expect(await founder.role('button', /^Leave/).count()).toBe(0);
});

test('the live dot comes, outlasts a locked phone, and goes with sharing', async () => {
    const { adminPhone: watcher, memberPhone: studier } = await pair(
        'Watcher',
        'Studier'
    );
    await openSquad(watcher);
    await studier.tap('Start');
    await dot(watcher, 'Studier').waitFor({ timeout: 5000 });
    await watcher.tap('Cheer Studier');
    await studier.see('Watcher cheered you on');
    await watcher.role('button', 'Cheered Studier').waitFor();

    await studier.kill();
    await watcher.context.setOffline(true);
    await dot(watcher, 'Studier').waitFor({ state: 'detached' });
    await watcher.context.setOffline(false);
    await dot(watcher, 'Studier').waitFor();

    await studier.open();
    await studier.tap('Hide timer');
    await studier.tap('Settings');
    await tapDeliberately(studier.text('Share when I’m studying'));
    await dot(watcher, 'Studier').waitFor({ state: 'detached' });
    expect(await watcher.role('button', /^Cheer/).count()).toBe(0);
    await studier.back();
    await studier.tap(/^Show timer/);
    await studier.tap('Finish');
    await studier.see('Cheered on by Watcher');
});

test('a person keeps one colour on every device and through a rename, and is ringed while studying', async () => {
    const { member, adminPhone, memberPhone } = await pair('Onlooker', 'Quill');
    const avatar = (phone: Phone, initial: string) =>
        phone.page
            .getByText(initial, { exact: true })
            .filter({ visible: true })
            .locator('..')
            .evaluate((circle) => ({
                colour: getComputedStyle(circle).backgroundColor,
                isRinged: circle.childElementCount > 1,
            }));
    await openSquad(memberPhone);
    const { colour } = await avatar(memberPhone, 'Q');
    await openSquad(adminPhone);
    expect(await avatar(adminPhone, 'Q')).toEqual({ colour, isRinged: false });

    await member.ask('PATCH /me', { nickname: 'Zephyr' });
    await member.ask(
        'POST /timer/start',
        newTimer(member.subjectId, world.server.now())
    );
    await expect
        .poll(() => avatar(adminPhone, 'Z'))
        .toEqual({ colour, isRinged: true });
});

test('only an admin is offered Remove, and the removed lose access', async () => {
    const { member, squad, adminPhone, memberPhone } = await pair(
        'Captain',
        'Crew'
    );
    await openSquad(memberPhone);
    await memberPhone.tap('Options for Captain');
    await memberPhone.see('Block');
    expect(await memberPhone.role('button', 'Remove').count()).toBe(0);
    await memberPhone.tap('Cancel');

    await openSquad(adminPhone);
    await adminPhone.tap('Options for Crew');
    await adminPhone.tap('Remove');
    await adminPhone.see('Remove Crew?');
    await adminPhone.tap('Remove');
    await memberPhone.see('You’re no longer in this squad');
    await expect(member.call('GET', `/squads/${squad.id}`)).rejects.toThrow(
        'not_a_member'
    );
});

test('a blocked person vanishes from squad and boards, and cannot cheer', async () => {
    const { admin, member, squad, adminPhone, memberPhone } = await pair(
        'Blocker',
        'Pest'
    );
    await admin.study('Wed 09:00', 30);
    await member.study('Wed 09:00', 60);
    await adminPhone.tab('League');
    await adminPhone.tap('Options for Pest');
    await adminPhone.tap('Report');
    await adminPhone.tap('Send report');
    await adminPhone.see('Choose a reason first.');
    await adminPhone.tap('Spam', 'radio');
    await adminPhone.notSee('Choose a reason first.');
    await adminPhone.tap('Send report');
    await adminPhone.see(/A moderator will look at it/);
    await adminPhone.tap('Options for Pest');
    await adminPhone.tap('Block');
    await adminPhone.see('Block Pest?');
    await adminPhone.tap('Block');
    await adminPhone.see(/1st of 1/);
    await openSquad(adminPhone);
    expect(await adminPhone.text('Pest').count()).toBe(0);

    await adminPhone.back();
    await adminPhone.tab('Focus');
    await adminPhone.tap('Start');
    await openSquad(memberPhone);
    expect(await dot(memberPhone, 'Blocker').count()).toBe(0);
    await expect(
        member.call('POST', '/cheers', {
            squadId: squad.id,
            toUserId: admin.id,
        })
    ).rejects.toThrow('blocked');

    await adminPhone.tap('Hide timer');
    await adminPhone.tap('Settings');
    await adminPhone.tap('Blocked people');
    await adminPhone.tap('Unblock');
    await adminPhone.tap('Unblock');
    await dot(memberPhone, 'Blocker').waitFor();
});

test('someone added by nickname shares nothing until the user taps Stay', async () => {
    const admin = await world.student('Recruiter');
    await admin.call('POST', '/squads', { name: 'Library' });
    const added = await (await world.student('Newcomer')).phone();
    await added.tap('Start');
    await added.tap('Hide timer');
    const phone = await admin.phone();
    await openSquad(phone);
    await phone.tap('Add member');
    await phone.type('Their nickname', 'newcomer');
    await phone.tap('Add');
    await phone.see('Hasn’t chosen to stay yet');
    expect(await dot(phone, 'Newcomer').count()).toBe(0);
    await phone.tap('Options for Newcomer');
    await phone.see('Remove');
    expect(await phone.role('button', 'Make admin').count()).toBe(0);
    await phone.tap('Cancel');
    await added.tab('Squads, 1 waiting');
    await added.tap('View');
    await added.tap('Stay');
    await dot(phone, 'Newcomer').waitFor();

    await phone.tap('Options for Newcomer');
    await phone.tap('Make admin');
    await phone.see('Make Newcomer an admin?');
    await phone.tap('Make admin');
    await added.tap('Rename');
    await added.type('Squad name', 'Level 3');
    await added.tap('Save');
    await phone.role('heading', 'Level 3').waitFor();
});

test('a repeated Cheer is no error, and Create squad after a lost reply makes one squad', async () => {
    const { admin, adminPhone, memberPhone } = await pair('Keen', 'Cheered');
    await memberPhone.tap('Start');
    await openSquad(adminPhone);
    await adminPhone.context.route('**/cheers', async (route) => {
        await route.fetch();
        await route.continue();
    });
    await adminPhone.tap('Cheer Cheered');
    await adminPhone.see('You cheered Cheered.');
    await adminPhone.back();

    await adminPhone.tap('Create');
    await adminPhone.type('Squad name', 'Night owls');
    await adminPhone.context.route('**/squads', async (route) => {
        if (route.request().method() !== 'POST') return route.continue();
        await route.fetch();
        await route.abort();
    });
    await adminPhone.tap('Create squad');
    await adminPhone.see(/^This needs a connection/);
    await adminPhone.context.unrouteAll();
    await adminPhone.tap('Create squad');
    await adminPhone.role('heading', 'Night owls').waitFor();
    expect((await admin.ask('GET /squads')).items).toHaveLength(2);
});

test('an open squad follows a mate’s sessions, an expired timer and Monday', async () => {
    const [viewer, mate] = [
        await world.student('Viewer'),
        await world.student('Mate'),
    ];
    const { inviteCode } = await mate.call('POST', '/squads', {
        name: 'Library',
    });
    await viewer.call('POST', '/squads/join', { inviteCode });
    await viewer.study('Wed 09:00', 20);
    const phone = await viewer.phone();
    await openSquad(phone);
    await phone.see('1st · 20 min this week');

    const { id } = await mate.study('Wed 09:00', 45);
    await phone.see('1st · 45 min this week · Admin');
    await phone.see('2nd · 20 min this week');
    await mate.call('DELETE', `/sessions/${id}`);
    await phone.see('0 min this week · Admin');

    await mate.call(
        'POST',
        '/timer/start',
        newTimer(mate.subjectId, world.server.now())
    );
    await dot(phone, 'Mate').waitFor();
    await world.pass(361);
    await dot(phone, 'Mate').waitFor({ state: 'detached' });
    await world.goTo('Mon+1 00:00');
    await phone.see('0 min this week');
});

test('a student sees who added them, blocks and reports in one go, and clears their own squad', async () => {
    const [student, stranger] = [
        await world.student('Target'),
        await world.student('Stranger'),
    ];
    const { inviteCode } = await student.call('POST', '/squads', {
        name: 'Library',
    });
    await stranger.call('POST', '/squads/join', { inviteCode });
    const { id } = await stranger.call('POST', '/squads', { name: 'Taunt' });
    await stranger.call('POST', `/squads/${id}/members`, {
        nickname: 'Target',
    });
    const phone = await student.phone();
    await phone.tab('Squads, 1 waiting');
    await phone.tap('View');
    await phone.see('Stranger added you');
    await phone.tap('Block or report');
    await phone.tap('Block');
    await phone.tap('Block and report');
    await phone.tap('Harassment', 'radio');
    await phone.tap('Send report and block');
    await phone.tap('Back to squads');

    await phone.tap(/^Library/);
    await phone.see('Someone you blocked is in this squad');
    await phone.tap('Remove them');
    await phone.tap('Remove');
    await phone.notSee('Someone you blocked is in this squad');
    await phone.tap('Leave squad');
    await phone.see(/the squad will be deleted/);
    await phone.tap('Leave');

    await phone.tap('Settings');
    await phone.tap('Blocked people');
    await phone.tap('Report');
    await phone.tap('Spam', 'radio');
    await phone.tap('Send report');
    await phone.notSee('Report Stranger');
    expect(
        await moderate(
            "select reason, text from open_reports where reported = 'Stranger'"
        )
    ).toEqual([{ reason: 'harassment', text: '[spam]' }]);
});

test('a suspension reaches an open app, and a session waits until it is lifted', async () => {
    const student = await world.student('Benched');
    const phone = await student.phone();
    await phone.context.route('**/sessions', (route) => route.abort());
    await world.timeSession(phone, 30);
    await moderate(`select suspend_account('${student.id}')`);
    await phone.see('This account is suspended');
    await phone.context.unrouteAll();
    await phone.kill();
    const refused = phone.context.waitForEvent(
        'response',
        (reply) => reply.url().endsWith('/sessions') && reply.status() === 403
    );
    await phone.open();
    await refused;

    await moderate(`select lift_suspension('${student.id}')`);
    await phone.kill();
    await phone.open();
    await phone.see('+5 points');
    await expect.poll(student.points).toBe(5);
});
