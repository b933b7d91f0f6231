import { DAY_MS } from '@study-timer-friends/rules';
import { expect, it } from 'vitest';

import { digest } from '@/services/digest';

import { createClient } from '../../../test/client';
import { dumpTables, runSql } from '../../../test/database';
import { furnishedStudent } from '../../../test/everyRoute';
import { setUpApi, squadOf } from '../../../test/harness';

const api = setUpApi();

it('leaves no trace of the account but a report’s evidence, for 30 days', async () => {
    const { student, mate, stranger, session, inputs } =
        await furnishedStudent(api);
    const { id: userId, email, nickname } = student;
    await student.call('sendCheer', inputs.sendCheer);
    await mate.call('sendCheer', { ...inputs.sendCheer, toUserId: userId });
    const left = await squadOf(stranger, student);
    await student.call('removeSquadMember', { id: left.id, userId });
    await student.call('createSquad', { name: 'Private squad' });
    await student.call('blockUser', inputs.blockUser);
    await student.call('reportUser', inputs.reportUser);
    await stranger.call('blockUser', { userId });
    await stranger.call('reportUser', { userId, reason: 'other' });
    await student.call('deleteTask', { id: inputs.createTask.id });
    await student.call('postSession', inputs.postSession);
    await student.call('deleteSession', { id: inputs.postSession.id });
    const { id } = await student.call('takeOverTimer', student.timer());
    await student.call('pauseTimer', { id });
    await createClient(api.app).call('requestCode', { email });
    await runSql(
        api.database,
        `select void_session('${userId}', '${session.id}')`
    );

    const traces = [userId, email, digest(email), `"${nickname}"`, 'Private'];
    const tablesWithTraces = async () =>
        Object.entries(await dumpTables(api.database))
            .filter(([, rows]) => traces.some((trace) => rows.includes(trace)))
            .map(([table]) => table);
    expect(await tablesWithTraces()).toHaveLength(27);

    await student.call('deleteMe');
    expect(await tablesWithTraces()).toEqual(['reports']);
    expect(await student.outcome('getMe')).toBe('401 account_deleted');
    api.now += 30 * DAY_MS;
    await api.secondServer();
    expect(await tablesWithTraces()).toEqual([]);
    expect((await api.signIn(email)).isNew).toBe(true);
});

it('tells its other devices, and forgets their tokens within 30 days', async () => {
    const mia = await api.student();
    const [tablet, signedOut] = [
        await api.signIn(mia.email),
        await api.signIn(mia.email),
    ];
    await signedOut.call('signOut');
    await mia.call('deleteMe');
    expect(await signedOut.outcome('getMe')).toBe('401 unauthorized');
    await expect(tablet.connect()).rejects.toThrow('account_deleted');

    api.now += 28 * DAY_MS;
    await api.secondServer();
    expect(await tablet.outcome('getMe')).toBe('401 account_deleted');
    api.now += DAY_MS;
    expect(await tablet.outcome('getMe')).toBe('401 unauthorized');
    await api.secondServer();
    expect((await dumpTables(api.database)).orphaned_tokens).toBe('');
});

it('hands the user’s squad to its longest-standing member, and clears the boards', async () => {
    const [admin, first, second] = [
        await api.student(),
        await api.student(),
        await api.student(),
    ];
    const { id } = await squadOf(admin, first, second);
    for (const one of [admin, first, second]) await one.study('Tue 08:00', 30);
    await admin.call('deleteMe');
    expect((await second.call('getSquad', { id })).members).toMatchObject([
        { userId: first.id, role: 'admin' },
        { userId: second.id, role: 'member' },
    ]);
    expect((await second.division()).items).toHaveLength(2);
    expect((await second.board()).participants).toBe(2);
});
