import { expect, it } from 'vitest';

import { digest } from '@/services/digest';

import { createClient } from '../../../test/client';
import { dumpTables, runSql } from '../../../test/database';
import { furnishedStudent } from '../../../test/everyRoute';
import { setUpApi, squadOf } from '../../../test/harness';

const api = setUpApi();

it('leaves no trace of the account in any table', async () => {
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
    await student.call('postSession', inputs.postSession);
    await student.call('deleteSession', { id: inputs.postSession.id });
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
    expect(await tablesWithTraces()).toHaveLength(19);

    await student.call('deleteMe');
    expect(await tablesWithTraces()).toEqual([]);
    expect(await student.outcome('getMe')).toBe('401 account_deleted');
    expect((await api.signIn(email)).isNew).toBe(true);
});

it('hands her squad to its longest-standing member, and clears the boards', async () => {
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
