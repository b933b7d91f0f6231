import { MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import { runSql } from '../../api/test/database';
import { newTimer, PHYSICS } from '../../testing/students';
import type { Phone } from './phone';
import type { TestServer } from './server';

type Visit = (screen: string) => Promise<void>;

const goTo = ({ page }: Phone, path: string) =>
    page.goto(new URL(path, page.url()).href);

/** A new student's first screens. `nickname` must be free. */
export async function tourOnboarding(
    phone: Phone,
    nickname: string,
    visit: Visit
) {
    await phone.see('Study Timer Friends');
    await visit('welcome');
    await goTo(phone, '/join/22222222');
    await phone.see(/^You’re invited/);
    await visit('welcome-invited');
    await phone.tap('Privacy');
    await phone.see(/^No address is set/);
    await visit('privacy');
    await phone.back();
    await phone.type('E-mail', `${nickname}@example.com`);
    await phone.tap('Send code');
    await phone.type('Sign-in code', '000');
    await visit('code');
    await phone.type('Sign-in code', '000000');
    await phone.tap(/^University/, 'radio');
    await phone.type('Nickname', nickname);
    await phone.see('That one is free.');
    await visit('about-you');
    await phone.tap('Continue');
    await phone.tap(/^Australian National University/);
    await phone.type('Name a unit', 'MATH1013');
    await phone.tap('Add unit');
    await visit('units');
    await phone.back();
    await phone.back();
    await phone.tap(/^High school/, 'radio');
    await phone.tap('Continue');
    await phone.type('Find your school', 'sydney');
    await phone.role('button', /^Sydney Girls/).waitFor();
    await visit('school');
    await phone.tap('My school isn’t listed');
    await visit('school-unlisted');
    await phone.tap('Cancel');
    await phone.tap(/^Sydney Girls/);
    await phone.tap('Year 12', 'radio');
    await phone.tap('English Advanced', 'checkbox');
    await visit('subjects');
    await phone.tap('Save 1 subject');
    await phone.see('This invite doesn’t work');
    await visit('invite-dead');
    await phone.tap('Close');
    await phone.see('0 min');
    await visit('focus-new');
    const empty = {
        Plan: 'Nothing planned yet',
        Progress: 'Start your first session',
        Squads: 'Study with your friends',
        League: 'No division yet',
    };
    for (const [tab, words] of Object.entries(empty)) {
        await phone.tab(tab);
        await phone.see(words);
        await visit(`${tab.toLowerCase()}-empty`);
    }
    await phone.context.setOffline(true);
    await phone.tap('Universities', 'tab');
    await phone.see('You’re offline');
    await visit('league-offline');
}

/** A sitting with two rounds and two subjects, then one on another device. */
async function tourRounds(phone: Phone, server: TestServer, visit: Visit) {
    const pass = (minutes: number) =>
        server.moveClocks(server.now() + minutes * MINUTE_MS, [phone.context]);
    await phone.tap(/^Length: /);
    await phone.tap('25 min', 'radio');
    await phone.tap('Length: 25 min');
    await visit('length-chosen');
    await phone.tap(/^Break/);
    await visit('break-length');
    await phone.tap('Cancel');

    await phone.tap('Start');
    await pass(26);
    await phone.see('Overtime');
    await visit('round-over');
    await phone.tap('Take a break');
    await visit('break');
    await pass(6);
    await phone.see('Break’s over');
    await visit('break-over');
    await phone.tap('Start round 2');
    await phone.tap('Switch subject');
    await phone.tap('Chemistry', 'radio');
    await pass(270);
    await phone.see('Still studying?');
    await visit('timer-unattended');
    await phone.tap('Finish');
    await visit('when-stopped');
    await phone.tap('Save');
    await visit('summary-rounds');
    await phone.tap(/^Correct this session/);
    await phone.tap('Take out a break');
    await visit('forgotten-break');
    await phone.tap('Cancel');
    await phone.tap('Done');

    const laptop = await server.signIn('demo@example.com');
    const timer = {
        ...newTimer(PHYSICS, server.now() - 12 * MINUTE_MS),
        deviceId: 'laptop',
    };
    await laptop.ask('POST /timer/start', timer);
    await phone.see('Timing on another device');
    await visit('other-device');
    await phone.tap('Take over');
    await pass(20);
    const at = toIso(server.now() - 10 * MINUTE_MS);
    const second = { ...timer, id: randomUUID(), startedAt: at, at };
    await laptop.ask('POST /timer/take-over', second);
    await laptop.ask('POST /timer/discard', second);
    await phone.role('button', 'I kept studying here').waitFor();
    await visit('taken-over');
}

/** From the timetable to a subject's page. */
async function tourExams(phone: Phone, visit: Visit) {
    async function sheet(
        control: string | RegExp,
        screen: string,
        close = 'Cancel'
    ) {
        await phone.tap(control);
        await visit(screen);
        await phone.tap(close);
    }
    await visit('exams');
    await sheet('Add to calendar', 'calendar', 'Close');
    await sheet(/Multimodal presentation/, 'result');
    await phone.tap('Add papers');
    await visit('add-papers');
    await sheet(/, Trial$/, 'paper');
    await sheet(/, Assessment task$/, 'assessment');
    await phone.back();
    // A laptop shows them beside the timetable.
    if (await phone.role('tab', 'Subjects').isVisible())
        await phone.tab('Subjects');
    await visit('exam-subjects');
    await phone.tap(/days English Advanced/);
    await phone.see('Past papers');
    await visit('subject');
    await phone.text('Only you see your marks.').scrollIntoViewIfNeeded();
    await visit('subject-papers');
    await sheet('Add a paper I sat', 'practice-paper');
    await phone.back();
}

/** Every other screen, as the demo's sample account sees it. */
export async function tourSampleAccount(
    phone: Phone,
    server: TestServer,
    visit: Visit
) {
    const pass = (minutes: number) =>
        server.moveClocks(server.now() + minutes * MINUTE_MS, [phone.context]);
    async function open(
        control: string | RegExp,
        screen: string,
        leave = phone.back
    ) {
        await phone.tap(control);
        await visit(screen);
        await leave();
    }
    const cancel = () => phone.tap('Cancel');

    await phone.signIn('demo@example.com');
    await phone.see(/Next exam/);
    await visit('focus');
    await open(/^Length: /, 'length', cancel);
    await phone.tap(/Next exam/);

    await tourExams(phone, visit);
    await phone.back();

    await phone.tab('Squads');
    await phone.see(/studying now/);
    await visit('squads');
    await open('Join', 'join', cancel);
    await phone.tap(/studying now/);
    await phone.see('Members');
    await visit('squad');
    await phone.tap(/^Options for/);
    await visit('person-menu');
    await phone.tap('Block');
    await visit('block');
    await open('Block and report', 'report', cancel);
    await phone.back();

    await phone.tab('League');
    await phone.see('Top subject');
    await visit('league-recap');
    await phone.tap('On to this week');
    await phone.see('1st');
    await visit('league');
    await open(/Resets in/, 'league-sessions');
    for (const board of ['Subjects', 'Universities']) {
        await phone.tap(board, 'tab');
        await visit(`league-${board.toLowerCase()}`);
    }
    await open(/^Past weeks/, 'past-weeks');
    await open('How points work', 'points', () => phone.tap('Close'));

    await phone.tab('Plan');
    await visit('plan');
    await open('Add task', 'task', cancel);

    await phone.tab('Progress');
    await visit('progress');
    await open(/^\d+ \w+, \d/, 'day');
    await open('Add past study', 'add-past-study');
    await phone.tap('Your year');
    await phone.see('days studied');
    await visit('year');
    await open('Share sticker', 'year-sticker');
    await phone.back();
    await phone.text('History').scrollIntoViewIfNeeded();
    await visit('history');

    await phone.tap('Settings');
    await visit('settings');
    // With nothing to list, these have no row.
    const titles = { blocked: 'Blocked people', sync: 'Sync', log: 'Log' };
    for (const [screen, title] of Object.entries(titles)) {
        await goTo(phone, `/app/settings/${screen}`);
        await phone.role('heading', title).waitFor();
        await visit(screen);
        await phone.back();
    }
    await open('Data credits', 'credits');
    await phone.tap(/^Subjects/);
    await phone.tap('Biology', 'checkbox');
    await phone.back();
    await visit('unsaved');
    await phone.tap('Keep editing');
    await open('Save 4 subjects', 'move-records', () =>
        phone.tap('Don’t move them')
    );
    await open('Export your data', 'export', () => phone.tap('Close'));
    await open('Delete account', 'delete-account', cancel);
    await phone.back();

    await phone.tab('Focus');
    await phone.tap('Start');
    await visit('timer-new');
    await pass(47);
    await phone.notSee('Discard');
    await visit('timer');
    await phone.tap('Hide timer');
    await visit('timer-hidden');
    await phone.tap(/^Show timer/);
    await pass(25);
    await phone.tap('Pause');
    await visit('timer-paused');
    await phone.tap('Finish');
    await visit('summary');
    await phone.tap(/^Correct this session/);
    await open('I stopped earlier', 'stopped-earlier', cancel);
    await open('Share sticker', 'sticker');
    await phone.tap('Done');

    await tourRounds(phone, server, visit);

    await phone.tap('Start');
    await phone.kill();
    await pass(361);
    await phone.open();
    await phone.see('When did you stop?');
    await visit('forgotten');

    const host = await server.signUp({
        segment: 'friends',
        nickname: 'Waratah',
    });
    const { inviteCode } = await host.ask('POST /squads', {
        name: 'Library legends',
    });
    await goTo(phone, `/join/${inviteCode}`);
    await phone.see('Join Library legends?');
    await visit('invite');

    await runSql(
        server.database,
        "select suspend_account(id) from users where email = 'demo@example.com'"
    );
    await phone.see('This account is suspended');
    await visit('suspended');
}
