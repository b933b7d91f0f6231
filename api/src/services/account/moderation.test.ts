import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';

import { createClient, listOperations } from '../../../test/client';
import { runSql } from '../../../test/database';
import { furnishedStudent } from '../../../test/everyRoute';
import { setUpApi, squadOf } from '../../../test/harness';

const api = setUpApi();

/** Runs one of the moderator's functions, and waits until the API has followed it up. */
async function moderate(tool: string, id: string) {
    const [row] = await runSql<{ result: string }>(
        api.database,
        `select ${tool}('${id}') as result`
    );
    await vi.waitFor(
        async () =>
            expect(
                await runSql(api.database, 'select from moderator_changes')
            ).toEqual([]),
        { timeout: 30_000, interval: 100 }
    );
    return row!.result;
}

it('resets a nickname on open sockets, and it cannot be set back', async () => {
    const [student, mate] = [
        await api.student({ nickname: 'Unkind' }),
        await api.student(),
    ];
    const { row } = await squadOf(mate, student);
    const [own, mates] = [await student.connect(), await mate.connect()];
    const nickname = await moderate('reset_nickname', student.id);
    await own.hears('profile:changed');
    await mates.hears('squads:changed');

    expect(nickname).toMatch(/^Student \d+$/);
    expect((await row(mate, student))?.nickname).toBe(nickname);
    expect(
        await mate.outcome('updateMe', {
            nickname: nickname.replace('e', '\u0435'),
        })
    ).toBe('409 nickname_taken');
    expect(await student.outcome('updateMe', { nickname: 'UNKIND' })).toBe(
        '400 name_not_allowed'
    );
    expect(await student.outcome('updateMe', { nickname: 'Kinder' })).toBe(
        '200'
    );
});

it('still refuses a nickname that was reset for each of two reports', async () => {
    const student = await api.student({ nickname: 'Hurtful' });
    const reset = `select reset_nickname('${student.id}')`;
    await runSql(api.database, reset);
    await runSql(api.database, reset);
    expect(await student.outcome('updateMe', { nickname: 'Hurtful' })).toBe(
        '400 name_not_allowed'
    );
});

it("resets a squad's name on open sockets, and it cannot be set back", async () => {
    const [admin, mate] = [await api.student(), await api.student()];
    const { id } = await squadOf(admin, mate);
    const socket = await mate.connect();
    await moderate('reset_squad_name', id);
    await socket.hears('squads:changed');
    expect((await mate.call('getSquad', { id })).name).toBe('Study squad');
    expect(await admin.outcome('renameSquad', { id, name: 'Library' })).toBe(
        '400 name_not_allowed'
    );
});

it('suspends an account everywhere, and lifts that with nothing lost', async () => {
    const { student, mate, stranger, inputs } = await furnishedStudent(api);
    const { id } = inputs.getSquad;
    for (const other of [mate, stranger]) await other.study('Tue 08:00', 20);
    await student.call('addSquadMember', inputs.addSquadMember);
    const seenByMate = async () => ({
        member: (await mate.call('getSquad', { id })).members.find(
            ({ userId }) => userId === student.id
        ),
        division: (await mate.division()).items,
        board: (await mate.board()).items,
    });
    const before = await seenByMate();
    const socket = await student.connect();

    await moderate('suspend_account', student.id);
    expect(await socket.disconnected).toBe('io server disconnect');
    await expect(student.connect()).rejects.toThrow('account_suspended');
    expect((await student.call('getMe')).suspended).toBe(true);
    for (const { name, isOpen } of listOperations(api.app)) {
        if (isOpen || /^(getMe$|deleteMe$|signOut$|export)/.test(name))
            continue;
        expect(await student.outcome(name, inputs[name]), name).toBe(
            '403 account_suspended'
        );
    }
    const { member, ...boards } = await seenByMate();
    expect(member).toMatchObject({ studying: false, weekMinutes: null });
    expect(JSON.stringify(boards)).not.toContain(student.id);
    expect((await stranger.call('listSquads')).items).toEqual([]);
    const add = {
        id: (await squadOf(stranger)).id,
        nickname: student.nickname,
    };
    expect(await stranger.outcome('addSquadMember', add)).toBe(
        '404 user_not_found'
    );

    await moderate('lift_suspension', student.id);
    expect(await seenByMate()).toEqual(before);
    expect(await student.outcome('listSquads')).toBe('200');
});

it.each([
    'reset_nickname',
    'reset_squad_name',
    'suspend_account',
    'lift_suspension',
])('%s fails on an id that is not known', async (tool) => {
    await expect(moderate(tool, randomUUID())).rejects.toMatchObject({
        cause: { message: expect.stringMatching(/^There is no/) },
    });
});

it("gives anyone the operator's address, if one is set", async () => {
    const email = 'privacy@example.com';
    const server = await api.secondServer({ contactEmail: email });
    expect(await createClient(server).call('getContact')).toEqual({ email });
    expect(await createClient(api.app).call('getContact')).toEqual({
        email: null,
    });
});
