import { DAY_MS, LIMITS } from '@study-timer-friends/rules';
import { describe, expect, it } from 'vitest';

import { digest } from '@/services/digest';

import { signIn } from '../../../../testing/students';
import { tally, times } from '../../../test/client';
import { dumpTables, runSql } from '../../../test/database';
import { setUpApi, squadOf, type Student } from '../../../test/harness';

const api = setUpApi();

async function cast() {
    return {
        student: await api.student(),
        pest: await api.student(),
        friend: await api.student(),
    };
}

const block = (blocker: Student, { id }: Student) =>
    blocker.call('blockUser', { userId: id });

const add = (admin: Student, id: string, { nickname }: Student) =>
    admin.outcome('addSquadMember', { id, nickname });

const squadIdsOf = async ({ call }: Student) =>
    (await call('listSquads')).items.map(({ id }) => id);

const openReportsBy = ({ id }: Student) =>
    runSql<{ id: number; reported_id: string }>(
        api.database,
        `select * from open_reports where reporter_id = '${id}'`
    );

describe('pending adds', () => {
    it('have a small limit of their own, which Stay does not get around', async () => {
        const { student } = await cast();
        const pests = await times(8, () => api.student());
        const squads = await Promise.all(pests.map((pest) => squadOf(pest)));
        const adds = await Promise.all(
            squads.map(({ id }, index) => add(pests[index]!, id, student))
        );
        expect(tally(adds)).toEqual({ 200: 5, '409 too_many_adds': 3 });

        await times(LIMITS.squadsPerUser, () => squadOf(student));
        const { id } = squads[adds.indexOf('200')]!;
        expect(await student.outcome('stayInSquad', { id })).toBe(
            '409 too_many_squads'
        );
    });

    it('name the admin who added, until Stay', async () => {
        const { student, friend } = await cast();
        const { id } = await squadOf(friend);
        await add(friend, id, student);
        expect((await student.call('getSquad', { id })).addedBy).toEqual({
            userId: friend.id,
            nickname: friend.nickname,
        });
        expect((await student.call('stayInSquad', { id })).addedBy).toBeNull();
    });

    it("go with a block, so that no new name of the blocked admin's arrives", async () => {
        const { student, pest, friend } = await cast();
        const [own, shared, stayed, friends] = [
            await squadOf(pest),
            await squadOf(pest, friend),
            await squadOf(pest, student),
            await squadOf(friend),
        ];
        await pest.call('makeSquadAdmin', { id: shared.id, userId: friend.id });
        await add(pest, own.id, student);
        await add(friend, shared.id, student);
        await add(friend, friends.id, student);
        await block(student, pest);
        expect(await squadIdsOf(student)).toEqual([stayed.id, friends.id]);
        expect(await add(friend, shared.id, student)).toBe('403 blocked');

        const socket = await student.connect();
        await socket.drain(student.id);
        await pest.call('renameSquad', { id: own.id, name: 'Taunt' });
        expect(await socket.drain(student.id)).toEqual([]);
    });

    it('never slip past a block that races them', async () => {
        const { student, pest } = await cast();
        const squads = await times(4, () => squadOf(pest));
        await Promise.all([
            ...squads.map(({ id }) => add(pest, id, student)),
            block(student, pest),
            block(pest, student),
        ]);
        expect(await squadIdsOf(student)).toEqual([]);
    });
});

describe('a blocked person', () => {
    it('cannot come into a squad where the blocker is an admin', async () => {
        const { student, pest, friend } = await cast();
        const { id, inviteCode } = await squadOf(friend, student);
        await friend.call('makeSquadAdmin', { id, userId: student.id });
        await add(friend, id, pest);
        await block(student, pest);
        expect(await pest.outcome('stayInSquad', { id })).toBe(
            '403 not_a_member'
        );
        expect(await pest.outcome('joinSquad', { inviteCode })).toBe(
            '403 blocked'
        );
        expect(await add(friend, id, pest)).toBe('403 blocked');
    });

    it('cannot Stay once the blocker has become an admin', async () => {
        const { student, pest, friend } = await cast();
        const { id } = await squadOf(friend, student);
        await block(student, pest);
        await add(friend, id, pest);
        await friend.call('makeSquadAdmin', { id, userId: student.id });
        expect(await pest.outcome('stayInSquad', { id })).toBe('403 blocked');
    });

    it('is hidden but counted, and an admin can remove them', async () => {
        const { student, pest, friend } = await cast();
        const { id, inviteCode } = await squadOf(student, pest, friend);
        await block(student, pest);
        await block(friend, pest);
        const seen = await student.call('getSquad', { id });
        expect(seen.blockedCount).toBe(1);
        expect(JSON.stringify(seen)).not.toContain(pest.id);
        expect((await pest.call('getSquad', { id })).blockedCount).toBe(0);
        expect(await friend.outcome('removeBlockedMembers', { id })).toBe(
            '403 not_an_admin'
        );

        await student.call('removeBlockedMembers', { id });
        const after = await student.call('getSquad', { id });
        expect(after).toMatchObject({ blockedCount: 0, members: seen.members });
        expect(after.inviteCode).not.toBe(inviteCode);
        expect(await squadIdsOf(pest)).toEqual([]);
    });

    it("does not inherit the blocker's squad while anyone else can", async () => {
        const { student, pest, friend } = await cast();
        const { id } = await squadOf(student, pest, friend);
        await block(student, pest);
        await student.call('deleteMe');
        expect((await friend.call('getSquad', { id })).role).toBe('admin');
        expect((await pest.call('getSquad', { id })).role).toBe('member');
    });
});

it('keeps one open report for a pair, with all of its words', async () => {
    const { student, pest } = await cast();
    const report = (reason: string, text?: string) =>
        student.outcome('reportUser', { userId: pest.id, reason, text });
    await block(student, pest);
    expect(await times(3, () => report('spam', 'Adverts'))).toEqual([
        '204',
        '204',
        '204',
    ]);
    await report('harassment', 'Threats');
    const open = await openReportsBy(student);
    expect(open).toMatchObject([
        { reason: 'spam', text: 'Adverts\n[harassment] Threats' },
    ]);

    const long = await times(8, (index) =>
        report('other', String(index).repeat(500))
    );
    expect(tally(long)).toEqual({ 204: 7, '409 already_reported': 1 });
    await runSql(api.database, `select mark_reviewed(${open[0]!.id})`);
    await report('cheating');
    expect(await openReportsBy(student)).toMatchObject([
        { reason: 'cheating', text: null },
    ]);
});

describe('deleting an account', () => {
    async function deletedPest() {
        const people = await cast();
        const { student, pest } = people;
        await block(student, pest);
        await student.call('reportUser', {
            userId: pest.id,
            reason: 'harassment',
        });
        await pest.call('deleteMe');
        return people;
    }

    it('undoes no block or report, and gives away no new nickname', async () => {
        const { student, pest } = await deletedPest();
        expect(await openReportsBy(student)).toMatchObject([
            { reported: 'Deleted account' },
        ]);
        api.now += 29 * DAY_MS;
        // Another process has the same key.
        const server = await api.secondServer();
        const { id: userId } = await signIn(server, { email: pest.email });
        const again = await api.signIn(pest.email);
        await again.call('completeOnboarding', {
            segment: 'friends',
            nickname: 'Fresh start',
            timezone: 'UTC',
        });

        const { id } = await again.call('createSquad', { name: 'Again' });
        expect(
            await again.outcome('addSquadMember', {
                id,
                nickname: student.nickname,
            })
        ).toBe('403 blocked');
        expect((await student.call('listBlocks')).items).toEqual([
            { userId, nickname: 'Deleted account' },
        ]);
        expect(await openReportsBy(student)).toMatchObject([
            { reported_id: userId, reported: 'Fresh start' },
        ]);
    });

    it('undoes no suspension, made before or after', async () => {
        const { student, pest, friend } = await deletedPest();
        const [report] = await openReportsBy(student);
        for (const id of [report!.reported_id, friend.id]) {
            await runSql(api.database, `select suspend_account('${id}')`);
        }
        await friend.call('deleteMe');
        for (const { email } of [pest, friend]) {
            const again = await api.signIn(email);
            expect((await again.call('getMe')).suspended).toBe(true);
        }
    });

    it('holds them under a keyed hash, for 30 days', async () => {
        const { student, pest } = await deletedPest();
        const { deleted_accounts } = await dumpTables(api.database);
        expect(deleted_accounts).not.toBe('');
        expect(deleted_accounts).not.toContain(digest(pest.email));
        const otherKey = await api.secondServer({ addressKey: 'another key' });
        await signIn(otherKey, { email: pest.email });
        expect((await student.call('listBlocks')).items).toEqual([]);

        api.now += 30 * DAY_MS;
        await api.secondServer();
        expect(await dumpTables(api.database)).toMatchObject({
            deleted_accounts: '',
            held_blocks: '',
        });
        expect(await openReportsBy(student)).toEqual([]);
    });

    it('holds nothing when nothing stands against it', async () => {
        const { student, pest } = await cast();
        await block(student, pest);
        const before = (await dumpTables(api.database)).deleted_accounts;
        await student.call('deleteMe');
        expect((await dumpTables(api.database)).deleted_accounts).toBe(before);
    });
});

it.each(['is made an admin', 'inherits the squad'])(
    'ends a waiting add when the person blocked %s',
    async (how) => {
        const [admin, blocked, blocker] = [
            await api.student(),
            await api.student(),
            await api.student(),
        ];
        const { id } = await squadOf(admin, blocked);
        await blocker.call('blockUser', { userId: blocked.id });
        await admin.call('addSquadMember', { id, nickname: blocker.nickname });
        expect((await blocker.call('listSquads')).items).toHaveLength(1);

        if (how === 'inherits the squad') await admin.call('deleteMe');
        else await admin.call('makeSquadAdmin', { id, userId: blocked.id });
        expect((await blocker.call('listSquads')).items).toEqual([]);
    }
);
