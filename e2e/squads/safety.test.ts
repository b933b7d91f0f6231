import { expect, test } from 'vitest';

import { newTimer } from '../../testing/students';
import { untilTapOver } from '../support/deliberateTap';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

type Student = Awaited<ReturnType<typeof world.student>>;

async function squadOf(admin: Student, name: string, ...members: Student[]) {
    const { id, inviteCode } = await admin.call('POST', '/squads', { name });
    for (const member of members)
        await member.call('POST', '/squads/join', { inviteCode });
    const path = `/squads/${id}`;
    return {
        path,
        inviteCode,
        add: ({ nickname }: Student) =>
            admin.call('POST', `${path}/members`, { nickname }),
        remove: (member: Student) =>
            admin.call('DELETE', `${path}/members/${member.id}`),
        roles: async () =>
            (await admin.call('GET', path)).members.map(
                ({ role }: { role: string }) => role
            ),
    };
}

test('an add names only who made it, and a report outlasts being removed', async () => {
    const [pest, mia] = [
        await world.student('Pest'),
        await world.student('Mia'),
    ];
    const squad = await squadOf(pest, 'Nobody likes Mia');
    const phone = await mia.phone();
    await squad.add(mia);
    await phone.tab('Squads, 1 waiting');
    await phone.see('Pest added you to a squad');
    expect(await phone.page.getByText(/Nobody likes/).count()).toBe(0);

    await phone.tap('View');
    await phone.see('Nobody likes Mia');
    expect(await phone.role('button', /^Invite/).count()).toBe(0);
    await phone.tap('Block or report');
    await phone.tap('Report');
    await phone.tap('Harassment', 'radio');
    await phone.type('What happened (optional)', 'He keeps adding me');
    await squad.remove(mia);
    await phone.page.getByText('You’re no longer in this squad').waitFor();
    expect(await phone.field('What happened (optional)').inputValue()).toBe(
        'He keeps adding me'
    );
    await phone.tap('Send report');
    await phone.see(/^Thanks/);

    await phone.tap('Back to squads');
    await phone.see('Added you this week');
    await phone.tap('Options for Pest');
    await phone.tap('Block');
    await phone.tap('Block');
    await phone.notSee('Added you this week');
});

test('an add can be declined from the list', async () => {
    const [admin, mia] = [
        await world.student('Adder'),
        await world.student('Decliner'),
    ];
    const squad = await squadOf(admin, 'Library');
    await squad.add(mia);
    const phone = await mia.phone();
    await phone.tab('Squads, 1 waiting');
    await phone.tap('Decline');
    await phone.role('tab', 'Squads').waitFor();
    expect(await squad.roles()).toEqual(['admin']);
});

test('blocking an admin says so, and offers what the user may do about it', async () => {
    const [mia, first, second] = [
        await world.student('Founder'),
        await world.student('Runner'),
        await world.student('Deputy'),
    ];
    const theirs = await squadOf(first, 'Theirs', mia);
    const own = await squadOf(mia, 'Mine', second);
    await mia.call('POST', `${own.path}/admins`, { userId: second.id });
    const phone = await mia.phone();
    await phone.tab('Squads');

    await phone.tap(/^Mine/);
    await phone.tap('Options for Deputy');
    await phone.tap('Block');
    await phone.see('They’re an admin of Mine');
    await phone.tap('Block and end their admin rights');
    await phone.see('Someone you blocked is in this squad');
    expect((await second.call('GET', own.path)).role).toBe('member');

    await phone.back();
    await phone.tap(/^Theirs/);
    await phone.tap('Options for Runner');
    await phone.tap('Block');
    await phone.tap('Block and leave');
    await phone.tap('Back to squads');

    await phone.tap('Join');
    await phone.type('Invite code', theirs.inviteCode);
    await phone.see('Someone you blocked runs this squad');
    await phone.see('Join Study squad?');
    expect(await theirs.roles()).toEqual(['admin']);
});

test('two taps on Unblock unblock nobody unasked', async () => {
    const mia = await world.student('Careful');
    for (const nickname of ['One', 'Two']) {
        await mia.call('POST', '/blocks', {
            userId: (await world.student(nickname)).id,
        });
    }
    const phone = await mia.phone();
    await phone.page.goto(`${world.server.url}/app/settings/blocked`);
    const { x, y } = (await phone.page
        .getByRole('button', { name: 'Unblock' })
        .first()
        .boundingBox())!;
    await phone.page.mouse.click(x + 9, y + 9);
    await phone.see('Unblock One?');
    await untilTapOver(phone.page);
    await phone.page.mouse.click(x + 9, y + 9);
    await phone.untilQuiet();
    expect((await mia.call('GET', '/blocks')).items).toHaveLength(2);
});

test('the right code can be pasted over a wrong one, and no toast covers the Invite row', async () => {
    const admin = await world.student('Inviter');
    const { inviteCode } = await squadOf(admin, 'Library');
    const phone = await (await world.student('Paster')).phone();
    await phone.tab('Squads');
    await phone.tap('Join');
    await phone.type('Invite code', '22222222');
    await phone.see('No squad has that invite code.');
    await phone.page.keyboard.insertText(inviteCode);
    await phone.tap(/^Invite/);

    await phone.see(/^Invite copied/);
    const [toast, row] = await Promise.all([
        phone
            .text(/^Invite copied/)
            .locator('..')
            .boundingBox(),
        phone.role('button', /^Invite/).boundingBox(),
    ]);
    expect(toast!.y).toBeGreaterThan(47);
    expect(toast!.y + toast!.height).toBeLessThan(row!.y);
});

test.each(['refuses', 'holds'])(
    'on a network that %s WebSockets, a friend is seen studying, and cheered from the timer in two taps',
    async (manner) => {
        const [mia, friend] = [
            await world.student(`Mia ${manner}`),
            await world.student(`Ben ${manner}`),
        ];
        await squadOf(mia, 'Library', friend);
        const phone = await mia.phone();
        await phone.context.routeWebSocket(/socket\.io/, (socket) =>
            manner === 'refuses' ? socket.close() : undefined
        );
        await phone.page.reload();
        await phone.tap('Start');
        const timer = await friend.call(
            'POST',
            '/timer/start',
            newTimer(friend.subjectId, world.server.now())
        );

        await phone.tap(`${friend.nickname} is studying now`);
        await phone.tap(`Cheer ${friend.nickname}`);
        await phone.role('button', `Cheered ${friend.nickname}`).waitFor();
        expect(
            (await friend.call('GET', `/sessions/${timer.id}/cheers`)).items
        ).toHaveLength(1);
    }
);
