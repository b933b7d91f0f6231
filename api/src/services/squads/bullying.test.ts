import { DAY_MS } from '@study-timer-friends/rules';
import { describe, expect, it } from 'vitest';

import { onPostgres, runSql } from '../../../test/database';
import {
    setUpApi,
    squadOf,
    type Student,
    totalsNewsSent,
} from '../../../test/harness';

const api = setUpApi();

const pair = async () => [await api.student(), await api.student()] as const;
const block = (one: Student, { id: userId }: Student) =>
    one.call('blockUser', { userId });
const inConsole = (tool: string, { id }: Student) =>
    runSql(api.database, `select ${tool}('${id}')`);
const rolesIn = async (viewer: Student, id: string) =>
    (await viewer.call('getSquad', { id })).members.map(({ role }) => role);

describe('after a block', () => {
    it('nothing that the blocked person writes reaches the blocker', async () => {
        const [mia, pest] = await pair();
        const friend = await api.student();
        const { id, inviteCode } = await squadOf(pest, mia, friend);
        await block(mia, pest);
        const names = async () => [
            (await mia.call('listSquads')).items[0]!.name,
            (await mia.call('getSquad', { id })).name,
            (await mia.call('previewInvite', { inviteCode })).name,
            (await mia.send('exportAccount')).json().squads[0].name,
        ];
        const neutral = Array(4).fill('Study squad');
        expect(await names()).toEqual(neutral);

        await pest.call('renameSquad', { id, name: 'blocking wont help you' });
        await pest.call('updateMe', { nickname: 'still here' });
        expect(await names()).toEqual(neutral);
        expect((await mia.call('listBlocks')).items).toEqual([
            { userId: pest.id, nickname: pest.nickname },
        ]);
        expect((await friend.call('getSquad', { id })).name).toBe(
            'blocking wont help you'
        );

        await pest.call('makeSquadAdmin', { id, userId: friend.id });
        await friend.call('renameSquad', {
            id,
            name: 'blocking wont help you',
        });
        await pest.call('deleteMe');
        expect((await names()).slice(0, 3)).toEqual(neutral.slice(1));
        await friend.call('renameSquad', { id, name: 'Maths' });
        expect(await names()).toEqual(Array(4).fill('Maths'));
    });

    it('a nickname that a moderator takes away is not kept, and an earlier one is', async () => {
        const [mia, pest] = await pair();
        const [ben, added] = await pair();
        await block(ben, pest);
        await pest.call('updateMe', { nickname: 'Mia is thick' });
        await block(mia, pest);
        const { id } = await squadOf(pest);
        await pest.call('addSquadMember', { id, nickname: added.nickname });
        await pest.call('removeSquadMember', { id, userId: added.id });

        await inConsole('reset_nickname', pest);
        const { nickname } = await pest.call('getMe');
        expect([
            ...(await mia.call('listBlocks')).items,
            ...(await added.call('listAdders')).items,
            ...(await ben.call('listBlocks')).items,
        ]).toMatchObject([
            { nickname },
            { nickname },
            { nickname: pest.nickname },
        ]);
    });

    it('the blocker is told which squads they run, and warned of an invite', async () => {
        const [mia, pest] = await pair();
        const [theirs, own, other] = [
            await squadOf(pest, mia),
            await squadOf(mia, pest),
            await squadOf(pest),
        ];
        await mia.call('makeSquadAdmin', { id: own.id, userId: pest.id });
        expect(
            (await mia.call('listSquadsRunBy', { userId: pest.id })).items
        ).toMatchObject([
            { id: theirs.id, removable: false },
            { id: own.id, removable: true },
        ]);
        await block(mia, pest);
        expect(await mia.call('getSquad', { id: theirs.id })).toMatchObject({
            runByBlocked: true,
            blockedRemovable: false,
        });
        expect(
            (await mia.call('previewInvite', { inviteCode: other.inviteCode }))
                .runByBlocked
        ).toBe(true);
    });
});

// The embedded database runs one transaction at a time.
it.runIf(onPostgres)(
    'lets a blocker leave a squad while its name’s author is deleted',
    async () => {
        const [mia, pest] = await pair();
        const friend = await api.student();
        const { id } = await squadOf(pest, mia, friend);
        await pest.call('makeSquadAdmin', { id, userId: friend.id });
        await pest.call('removeSquadMember', { id, userId: pest.id });
        await block(mia, pest);

        const sql = (text: string) => runSql(api.database, text);
        const waiting = `select from pg_locks where not granted
        and pg_backend_pid() = any (pg_blocking_pids(pid))`;
        let isHeld = () => {};
        const held = new Promise<void>((resolve) => (isHeld = resolve));
        const [deletion] = await Promise.all([
            held.then(() => pest.outcome('deleteMe')),
            api.database.transaction(async () => {
                await sql(`select from squads where id = '${id}' for update`);
                isHeld();
                while ((await sql(waiting)).length === 0);
                await sql(
                    `delete from memberships where user_id = '${mia.id}'`
                );
            }),
        ]);
        expect(deletion).toBe('204');
    }
);

describe('admins', () => {
    it('cannot remove or demote an earlier one, by any route', async () => {
        const [founder, later] = await pair();
        const { id } = await squadOf(founder, later);
        await founder.call('makeSquadAdmin', { id, userId: later.id });
        await later.call('makeSquadAdmin', { id, userId: founder.id });
        await block(later, founder);
        for (const act of [
            'removeSquadMember',
            'demoteSquadAdmin',
            'removeBlockedMembers',
        ] as const) {
            const target =
                act === 'removeBlockedMembers'
                    ? { id }
                    : { id, userId: founder.id };
            expect(await later.outcome(act, target)).toBe('403 earlier_admin');
        }
        await founder.call('demoteSquadAdmin', { id, userId: later.id });
        expect(await rolesIn(founder, id)).toEqual(['admin', 'member']);
    });

    it('are told beforehand that the last must name another', async () => {
        const [founder, mate] = await pair();
        const { id } = await squadOf(founder, mate);
        expect((await founder.call('getSquad', { id })).mustNameAdmin).toBe(
            true
        );
        expect(
            (await founder.call('makeSquadAdmin', { id, userId: mate.id }))
                .mustNameAdmin
        ).toBe(false);
    });

    it('hand over to the longest-standing member when suspended, and an empty squad admits nobody', async () => {
        const [admin, first] = await pair();
        const [second, stranger] = await pair();
        const [{ id }, alone] = [
            await squadOf(admin, first, second),
            await squadOf(admin),
        ];
        await block(admin, first);
        await inConsole('suspend_account', admin);
        await expect
            .poll(() => rolesIn(first, id), { timeout: 20_000 })
            .toEqual(['admin', 'admin', 'member']);
        expect(
            await stranger.outcome('joinSquad', {
                inviteCode: alone.inviteCode,
            })
        ).toBe('403 blocked');

        await first.call('removeSquadMember', { id, userId: admin.id });
        await inConsole('lift_suspension', admin);
        expect(
            await stranger.outcome('joinSquad', {
                inviteCode: alone.inviteCode,
            })
        ).toBe('200');
    });
});

describe('someone who is added', () => {
    it('is not shown the name until they look, and gets nothing of the squad before Stay', async () => {
        const [admin, mia] = await pair();
        const { id, inviteCode } = await squadOf(admin);
        await admin.call('addSquadMember', { id, nickname: mia.nickname });
        const socket = await mia.connect();
        await admin.study('Tue 08:00', 60);
        await admin.start();
        await totalsNewsSent(api);

        expect((await mia.call('listSquads')).items).toMatchObject([
            {
                name: 'Study squad',
                studying: [],
                addedBy: { nickname: admin.nickname },
            },
        ]);
        expect(await mia.call('getSquad', { id })).toMatchObject({
            name: 'Library',
            inviteCode: '',
            members: [
                { weekMinutes: null, studying: false, runningSince: null },
                {},
            ],
        });
        const cheer = { squadId: id, toUserId: admin.id };
        expect(await mia.outcome('sendCheer', cheer)).toBe('409 not_stayed');
        expect(await socket.drain(mia.id)).toEqual([]);

        expect(await mia.call('stayInSquad', { id })).toMatchObject({
            inviteCode,
            members: [{ weekMinutes: 60, studying: true }, {}],
        });
        expect(await mia.outcome('sendCheer', cheer)).toBe('204');
    });

    it('and removed again can block the adder for a week, who has three adds in it', async () => {
        const [pest, mia] = await pair();
        const { id } = await squadOf(pest);
        const add = () =>
            pest.outcome('addSquadMember', { id, nickname: mia.nickname });
        for (let time = 0; time < 3; time += 1) {
            expect(await add()).toBe('200');
            await pest.call('removeSquadMember', { id, userId: mia.id });
        }
        expect(await add()).toBe('409 too_many_adds');
        expect((await mia.call('listAdders')).items).toEqual([
            { userId: pest.id, nickname: pest.nickname },
        ]);

        api.now += 7 * DAY_MS;
        expect((await mia.call('listAdders')).items).toEqual([]);
        expect(await add()).toBe('200');
    });
});

it('keeps a report’s evidence through a rename and a deletion', async () => {
    const [mia, pest] = await pair();
    const [stayed, added] = [await squadOf(pest, mia), await squadOf(pest)];
    await pest.call('renameSquad', { id: stayed.id, name: 'Mia is thick' });
    await pest.call('renameSquad', { id: added.id, name: 'Nobody likes Mia' });
    await pest.call('addSquadMember', { id: added.id, nickname: mia.nickname });
    await pest.call('removeSquadMember', { id: added.id, userId: mia.id });
    await mia.call('reportUser', { userId: pest.id, reason: 'harassment' });
    await pest.call('renameSquad', { id: stayed.id, name: 'Maths' });
    await pest.call('updateMe', { nickname: 'Angel' });
    await pest.call('deleteMe');

    expect(
        await runSql(
            api.database,
            `select * from open_reports where reporter_id = '${mia.id}'`
        )
    ).toMatchObject([
        {
            reported: 'Deleted account',
            nicknames: [pest.nickname],
            squad_names: ['Nobody likes Mia', 'Mia is thick'],
        },
    ]);
});

it('keeps the name of a squad that the reporter has just left, or been removed from', async () => {
    const [mia, pest] = await pair();
    const [left, removed] = [
        await squadOf(pest, mia),
        await squadOf(pest, mia),
    ];
    await pest.call('renameSquad', { id: left.id, name: 'Mia is thick' });
    await pest.call('renameSquad', {
        id: removed.id,
        name: 'Nobody likes Mia',
    });
    await mia.call('removeSquadMember', { id: left.id, userId: mia.id });
    await pest.call('removeSquadMember', { id: removed.id, userId: mia.id });
    await mia.call('reportUser', { userId: pest.id, reason: 'harassment' });

    expect(
        await runSql(
            api.database,
            `select squad_names from open_reports where reporter_id = '${mia.id}'`
        )
    ).toEqual([{ squad_names: ['Mia is thick', 'Nobody likes Mia'] }]);
});

describe('a + form of an address', () => {
    const at = (email: string) => api.student({}, { email });
    const mayJoin = async (
        one: Student,
        { inviteCode }: { inviteCode: string }
    ) => (await one.outcome('joinSquad', { inviteCode })) === '200';

    it('is blocked and unblocked with it, whichever came first, as one line', async () => {
        const mia = await api.student();
        const squad = await squadOf(mia);
        const [earlier, pest] = [
            await at('pest+1@example.com'),
            await at('pest@example.com'),
        ];
        await block(mia, pest);
        const later = await at('pest+2@example.com');
        const other = await at('pest2@example.com');
        for (const form of [earlier, later])
            expect(await mayJoin(form, squad)).toBe(false);
        expect(await mayJoin(other, squad)).toBe(true);
        expect((await mia.call('listBlocks')).items).toEqual([
            { userId: pest.id, nickname: pest.nickname },
        ]);

        await mia.call('unblockUser', { userId: pest.id });
        expect(await mayJoin(later, squad)).toBe(true);
    });

    it('answers for the reports on one that is deleted, and shares its suspension’s end', async () => {
        const mia = await api.student();
        const [spare, pest, third] = [
            await at('two+1@example.com'),
            await at('two@example.com'),
            await at('two+2@example.com'),
        ];
        await mia.call('reportUser', { userId: pest.id, reason: 'harassment' });
        await pest.call('deleteMe');
        await runSql(
            api.database,
            `select suspend_account(reported_id) from open_reports where reporter_id = '${mia.id}'`
        );
        expect((await spare.call('getMe')).suspended).toBe(true);

        await third.call('deleteMe');
        await inConsole('lift_suspension', spare);
        const returned = await api.signIn(third.email);
        expect((await returned.call('getMe')).suspended).toBe(false);
    });

    it('is suspended with it, also once both have been deleted', async () => {
        const [earlier, pest] = [
            await at('someone+1@example.com'),
            await at('someone+x@example.com'),
        ];
        await inConsole('suspend_account', pest);
        const isSuspended = async (email: string) =>
            (await (await api.signIn(email)).call('getMe')).suspended;
        expect((await earlier.call('getMe')).suspended).toBe(true);

        await earlier.call('deleteMe');
        await pest.call('deleteMe');
        expect(await isSuspended('someone+2@example.com')).toBe(true);
        expect(await isSuspended('someone@example.com')).toBe(true);
        expect(await isSuspended('someone@example.org')).toBe(false);
    });
});
