import { displayInviteCode } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
import {
    PHYSICS,
    setUpApi,
    squadOf,
    totalsNewsSent,
} from '../../../test/harness';

const api = setUpApi();

async function trio() {
    const [ada, ben, cai] = [
        await api.student(),
        await api.student(),
        await api.student(),
    ];
    return { ada, ben, cai };
}

it('makes one squad of a retried creation, and keeps its id from others', async () => {
    const { ada, ben } = await trio();
    const draft = { id: randomUUID(), name: 'Library' };
    const [first, ...retries] = await times(3, () =>
        ada.call('createSquad', draft)
    );
    expect(first?.id).toBe(draft.id);
    expect(retries).toEqual([first, first]);
    expect((await ada.call('listSquads')).items).toHaveLength(1);
    expect(await ben.outcome('createSquad', draft)).toBe('409 squad_id_taken');
    expect((await ben.call('listSquads')).items).toEqual([]);
});

describe('membership', () => {
    it('is by a code that forgives case and dashes, once', async () => {
        const { ada, ben } = await trio();
        const squad = await squadOf(ada, ben);
        const inviteCode = displayInviteCode(squad.inviteCode).toLowerCase();
        expect(await ben.call('joinSquad', { inviteCode })).toMatchObject({
            role: 'member',
            members: [{ role: 'admin' }, { userId: ben.id }],
        });
        expect(await ben.outcome('joinSquad', { inviteCode: '22222222' })).toBe(
            '404 invite_not_found'
        );
    });

    it('is previewed by name alone, to someone who could join', async () => {
        const { ada, ben, cai } = await trio();
        const { id, inviteCode } = await squadOf(ada, ben);
        const { name } = await ada.call('getSquad', { id });
        const preview = { inviteCode };
        expect(await ben.call('previewInvite', preview)).toEqual({
            name,
            runByBlocked: false,
            joinedId: id,
        });
        const outside = { name, joinedId: null, runByBlocked: false };
        expect(await cai.call('previewInvite', preview)).toEqual(outside);
        expect((await cai.call('listSquads')).items).toEqual([]);
        await ada.call('addSquadMember', { id, nickname: cai.nickname });
        expect(await cai.call('previewInvite', preview)).toEqual(outside);

        await ada.call('blockUser', { userId: cai.id });
        expect(await cai.outcome('previewInvite', preview)).toBe('403 blocked');
        await ada.call('removeSquadMember', { id, userId: ben.id });
        expect(await ben.outcome('previewInvite', preview)).toBe(
            '404 invite_not_found'
        );
    });

    it('is managed by admins only', async () => {
        const { ada, ben, cai } = await trio();
        const { id } = await squadOf(ada, ben);
        const input = {
            id,
            name: 'Ours',
            nickname: cai.nickname,
            userId: ada.id,
        };
        for (const operation of [
            'renameSquad',
            'addSquadMember',
            'makeSquadAdmin',
            'removeSquadMember',
        ] as const) {
            expect(await ben.outcome(operation, input)).toBe(
                '403 not_an_admin'
            );
            expect(await cai.outcome(operation, input)).toBe(
                '403 not_a_member'
            );
        }
        await ada.call('makeSquadAdmin', { id, userId: ben.id });
        expect((await ben.call('renameSquad', input)).name).toBe('Ours');
    });

    it('ends at removal, which changes the code', async () => {
        const { ada, ben } = await trio();
        const { id, inviteCode } = await squadOf(ada, ben);
        await ada.call('removeSquadMember', { id, userId: ben.id });
        expect(await ben.outcome('getSquad', { id })).toBe('403 not_a_member');
        expect(await ben.outcome('joinSquad', { inviteCode })).toBe(
            '404 invite_not_found'
        );
        expect((await ben.call('listSquads')).items).toEqual([]);
    });

    it('shows nothing of an added member until the user taps Stay', async () => {
        const { ada, ben } = await trio();
        const { id, row } = await squadOf(ada);
        await ben.study('Tue 16:00', 30);
        await ben.start();
        await ada.call('addSquadMember', {
            id,
            nickname: ben.nickname.toUpperCase(),
        });
        expect(await row(ada, ben)).toMatchObject({
            pending: true,
            studying: false,
            weekMinutes: null,
        });
        expect((await ben.call('listSquads')).items).toMatchObject([
            { pending: true, memberCount: 2 },
        ]);
        await ben.call('stayInSquad', { id });
        expect(await row(ada, ben)).toMatchObject({
            studying: true,
            weekMinutes: 30,
        });
    });

    it('returns only by code after leaving', async () => {
        const { ada, ben } = await trio();
        const { id, inviteCode } = await squadOf(ada, ben);
        const add = (nickname: string) =>
            ada.outcome('addSquadMember', { id, nickname });
        expect(await add(ben.nickname)).toBe('409 already_member');
        expect(await add('Nobody')).toBe('404 user_not_found');
        await ben.call('removeSquadMember', { id, userId: ben.id });
        expect(await add(ben.nickname)).toBe('403 left_squad');
        expect(await ben.outcome('joinSquad', { inviteCode })).toBe('200');
    });

    it('forgets a leaving once the leaver has come back', async () => {
        const { ada, ben } = await trio();
        const { id, inviteCode } = await squadOf(ada, ben);
        await ben.call('removeSquadMember', { id, userId: ben.id });
        await ben.call('joinSquad', { inviteCode });
        await ada.call('removeSquadMember', { id, userId: ben.id });
        expect(
            await ada.outcome('addSquadMember', { id, nickname: ben.nickname })
        ).toBe('200');
    });

    it('makes no admin or heir of someone who has not stayed', async () => {
        const { ada, ben, cai } = await trio();
        const { id } = await squadOf(ada, cai);
        const isLast = async () =>
            (await ada.call('getSquad', { id })).lastMember;
        await ada.call('addSquadMember', { id, nickname: ben.nickname });
        expect(
            await ada.outcome('makeSquadAdmin', { id, userId: ben.id })
        ).toBe('409 not_stayed');
        expect(await isLast()).toBe(false);
        await cai.call('removeSquadMember', { id, userId: cai.id });
        expect(await isLast()).toBe(true);
        await ada.call('removeSquadMember', { id, userId: ada.id });
        expect((await ben.call('listSquads')).items).toEqual([]);
    });

    it('always keeps an admin, and an empty squad is deleted', async () => {
        const { ada, ben } = await trio();
        const { id, inviteCode } = await squadOf(ada, ben);
        const leave = (who: typeof ada) =>
            who.outcome('removeSquadMember', { id, userId: who.id });
        expect(await leave(ada)).toBe('409 last_admin');
        await ada.call('makeSquadAdmin', { id, userId: ben.id });
        expect(await Promise.all([leave(ada), leave(ben)])).toEqual([
            '204',
            '204',
        ]);
        expect(await ada.outcome('joinSquad', { inviteCode })).toBe(
            '404 invite_not_found'
        );
    });

    it('never traps an admin with someone the user has blocked', async () => {
        const { ada, ben } = await trio();
        const { id } = await squadOf(ada, ben);
        await ada.call('blockUser', { userId: ben.id });
        await ada.call('removeSquadMember', { id, userId: ada.id });
        expect((await ben.call('getSquad', { id })).role).toBe('admin');
    });

    it('stops at 50 members under racing joins and adds', async () => {
        const admin = await api.student();
        const { id, inviteCode } = await squadOf(admin);
        const students = await times(60, () => api.student());
        const outcomes = await Promise.all(
            students.map(({ nickname, outcome }, index) =>
                index % 4 === 0
                    ? admin.outcome('addSquadMember', { id, nickname })
                    : outcome('joinSquad', { inviteCode })
            )
        );
        expect(tally(outcomes)).toEqual({ 200: 49, '409 squad_full': 11 });
        expect((await admin.call('getSquad', { id })).members).toHaveLength(50);
        const late = await api.student();
        expect(await late.outcome('previewInvite', { inviteCode })).toBe(
            '409 squad_full'
        );
    });

    it('stops at 50 squads for one student', async () => {
        const mia = await api.student();
        const outcomes = await times(52, () =>
            mia.outcome('createSquad', { name: 'More' })
        );
        expect(tally(outcomes)).toEqual({ 200: 50, '409 too_many_squads': 2 });
    });
});

describe('presence', () => {
    it('comes from the stored timer, less its pauses', async () => {
        const { ada, ben } = await trio();
        const { row } = await squadOf(ada, ben);
        const studyingCount = async () =>
            (await ada.call('listSquads')).items[0]!.studyingCount;
        const { id } = await ben.start();
        api.goTo('Wed 12:10');
        await ben.call('pauseTimer', { id });
        expect(await studyingCount()).toBe(0);
        api.goTo('Wed 12:25');
        await ben.call('resumeTimer', { id });
        expect(await studyingCount()).toBe(1);
        expect((await row(ada, ben))?.runningSince).toBe(api.iso('Wed 12:15'));
        api.goTo('Wed 18:25');
        expect(await studyingCount()).toBe(1);
        api.goTo('Wed 18:26');
        expect(await studyingCount()).toBe(0);
    });

    it("shows a mate's total for the viewer’s week", async () => {
        const ada = await api.student();
        const ben = await api.student({ timezone: 'America/Los_Angeles' });
        const { row } = await squadOf(ada, ben);
        await ada.study('Wed 09:00', 20);
        await ben.study('Wed 09:00', 30);
        api.goTo('Mon+1 15:00');
        expect((await row(ada, ben))?.weekMinutes).toBe(0);
        expect((await row(ben, ben))?.weekMinutes).toBe(30);
    });
});

describe('news of totals', () => {
    it('follows a posted, shortened or deleted session', async () => {
        const { ada, ben } = await trio();
        const { row } = await squadOf(ada, ben);
        const socket = await ada.connect();
        async function expectTotal(minutes: number) {
            await socket.hears('totals:changed');
            await socket.drain(ada.id);
            expect((await row(ada, ben))?.weekMinutes).toBe(minutes);
        }
        const { id } = await ben.study('Wed 09:00', 30);
        await expectTotal(30);
        await ben.call('updateSession', { id, endedAt: api.iso('Wed 09:20') });
        await expectTotal(20);
        await ben.call('deleteSession', { id });
        await expectTotal(0);
    });

    it('says nothing of a session that changes no total', async () => {
        const { ada, ben } = await trio();
        const { id } = await ben.study('Wed 09:00', 30);
        await totalsNewsSent(api);
        await squadOf(ada, ben);
        const socket = await ada.connect();
        await ben.study('Wed 07:00', 30, { source: 'added' });
        await ben.study('Wed 08:00', 3);
        await ben.call('updateSession', {
            id,
            subjectId: PHYSICS,
            note: 'Private',
        });
        await totalsNewsSent(api);
        expect(await socket.drain(ada.id)).not.toContainEqual([
            'totals:changed',
            {},
        ]);
    });
});

describe('cheers', () => {
    it('are one for each sender and session, and are kept', async () => {
        const { ada, ben } = await trio();
        const squad = await squadOf(ada, ben);
        const second = await squadOf(ada, ben);
        const cheer = (squadId = squad.id) =>
            ada.outcome('sendCheer', { squadId, toUserId: ben.id });
        expect(await cheer()).toBe('409 not_studying');
        const { id } = await ben.start();
        const socket = await ben.connect();
        expect(await cheer()).toBe('204');
        expect(await cheer(second.id)).toBe('204');
        expect(await socket.drain(ben.id)).toHaveLength(1);
        expect((await squad.row(ada, ben))?.cheered).toBe(true);

        await ben.call('finishTimer', { id });
        expect((await ben.call('listSessionCheers', { id })).items).toEqual([
            { userId: ada.id, nickname: ada.nickname },
        ]);
        await ben.start();
        expect(await cheer()).toBe('204');
    });

    it('need a timer that the sender may see', async () => {
        const { ada, ben } = await trio();
        const { id: squadId } = await squadOf(ada, ben);
        await ben.start();
        await ben.call('updateMe', { sharePresence: false });
        expect(
            await ada.outcome('sendCheer', { squadId, toUserId: ben.id })
        ).toBe('409 not_studying');
    });
});

it('hides a blocked mate, and refuses cheers and adds both ways', async () => {
    const { ada, ben } = await trio();
    const { id: squadId, row } = await squadOf(ada, ben);
    await Promise.all([ada.start(), ben.start()]);
    await ada.call('blockUser', { userId: ben.id });
    await ada.call('blockUser', { userId: ben.id });
    expect(await row(ada, ben)).toBeUndefined();
    expect((await ada.call('listBlocks')).items).toEqual([
        { userId: ben.id, nickname: ben.nickname },
    ]);
    for (const [from, to] of [
        [ada, ben],
        [ben, ada],
    ] as const) {
        const cheer = { squadId, toUserId: to.id };
        expect(await from.outcome('sendCheer', cheer)).toBe('403 blocked');
        const add = { id: (await squadOf(from)).id, nickname: to.nickname };
        expect(await from.outcome('addSquadMember', add)).toBe('403 blocked');
    }
    await ada.call('unblockUser', { userId: ben.id });
    expect((await row(ada, ben))?.studying).toBe(true);
});
