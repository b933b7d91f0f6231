import { describe, expect, it } from 'vitest';

import {
    createClient,
    listOperations,
    type Operation,
} from '../../test/client';
import { runSql } from '../../test/database';
import { furnishedStudent } from '../../test/everyRoute';
import { setUpApi, type Student, totalsNewsSent } from '../../test/harness';

const api = setUpApi();

type Furnished = Awaited<ReturnType<typeof furnishedStudent>>;

/** The reply to every GET, asked with the furnished student's own ids. */
async function readEverything(reader: Student, { inputs }: Furnished) {
    const replies: Partial<Record<Operation, string>> = {};
    for (const { name, method } of listOperations(api.app)) {
        if (method !== 'GET') continue;
        replies[name] = (await reader.send(name, inputs[name])).body;
    }
    return replies;
}

it('refuses a missing or wrong token everywhere but health, contact and sign-in', async () => {
    const { inputs } = await furnishedStudent(api);
    const operations = listOperations(api.app);
    expect(operations.map(({ name }) => name).sort()).toEqual(
        Object.keys(inputs).sort()
    );
    expect(
        operations.filter(({ isOpen }) => isOpen).map(({ name }) => name)
    ).toEqual(['getHealth', 'getContact', 'requestCode', 'verifyCode']);

    for (const { name } of operations.filter(({ isOpen }) => !isOpen)) {
        for (const token of [undefined, 'wrong']) {
            const client = createClient(api.app, token);
            expect(await client.outcome(name, inputs[name]), name).toBe(
                '401 unauthorized'
            );
        }
    }
});

it("lets nobody change another student's records", async () => {
    const furnished = await furnishedStudent(api);
    const { student, inputs } = furnished;
    const outsider = await api.student({ segment: 'friends' });
    const before = await readEverything(student, furnished);

    // These are the user's to do: the code invites anyone, and the rest lock them out.
    const skipped = ['joinSquad', 'signOut', 'deleteMe'];
    const outcomes: Partial<Record<Operation, string>> = {};
    for (const { name, method, isOpen } of listOperations(api.app)) {
        if (method === 'GET' || isOpen || skipped.includes(name)) continue;
        outcomes[name] = await outsider.outcome(name, inputs[name]);
    }
    expect(outcomes).toMatchObject({
        updateSession: '404 session_not_found',
        updateTask: '404 task_not_found',
        updateExam: '404 exam_not_found',
        updateLoggedPaper: '404 paper_not_found',
        savePracticePaper: '404 session_not_found',
        renameSquad: '403 not_a_member',
        sendCheer: '403 not_a_member',
    });
    expect(await readEverything(student, furnished)).toEqual(before);

    const subjectId = student.me.subjects.at(-1)!.id;
    for (const [name, input] of [
        ['postSession', outsider.session('Tue 08:00', 30, { subjectId })],
        ['getSubjectBoard', { subjectId }],
        ['updateMe', { subjectIds: [subjectId] }],
    ] as const) {
        expect(await outsider.outcome(name, input)).toBe('400 unknown_subject');
    }
});

describe('everything that a squad mate can receive', () => {
    /** The user lives a whole day, while their mate listens and then reads it all. */
    async function observe(
        prepare?: (furnished: Furnished) => Promise<unknown>
    ) {
        const furnished = await furnishedStudent(api);
        const { student, mate, stranger, timer, inputs } = furnished;
        await mate.study('Tue 08:00', 20);
        await stranger.study('Tue 08:00', 20);
        await student.call('updateMe', {
            schoolName: 'Private High',
        });
        await prepare?.(furnished);

        await totalsNewsSent(api);
        const socket = await mate.connect();
        await socket.drain(mate.id);
        await student.send('sendCheer', inputs.sendCheer);
        await student.call('pauseTimer', { id: timer.id });
        await student.call('resumeTimer', { id: timer.id });
        await student.call('postSession', inputs.postSession);
        await student.call('updateTask', inputs.updateTask);
        await student.call('updateExam', inputs.updateExam);
        await student.call('savePracticePaper', inputs.savePracticePaper);
        await totalsNewsSent(api);
        const events = await socket.drain(mate.id);
        const replies = await readEverything(mate, furnished);

        const rowIn = (name: Operation, list: string) =>
            JSON.parse(replies[name]!)[list].find(
                (row: { userId: string }) => row.userId === student.id
            );
        return {
            ...furnished,
            everything: JSON.stringify([replies, events]),
            events: events.filter(([name]) => name === 'presence:update'),
            toldOfTotal: events.some(([name]) => name === 'totals:changed'),
            inSquadList: JSON.parse(replies.listSquads!).items[0].studying.find(
                (row: { userId: string }) => row.userId === student.id
            ),
            inSquad: rowIn('getSquad', 'members'),
            inDivision: rowIn('getDivision', 'items'),
            onBoard: rowIn('getSubjectBoard', 'items'),
        };
    }

    it('holds the user’s nickname, their dot and their totals, and no more', async () => {
        const seen = await observe();
        const { student, session, timer, task } = seen;
        const who = { userId: student.id, nickname: student.nickname };
        expect(seen.inSquad).toEqual({
            ...who,
            removable: false,
            role: 'admin',
            pending: false,
            studying: true,
            runningSince: timer.startedAt,
            weekMinutes: 58,
            cheered: false,
        });
        expect(seen.inSquadList).toEqual({ ...who, cheered: false });
        expect(seen.toldOfTotal).toBe(true);
        expect(seen.inDivision).toEqual({
            ...who,
            points: 9,
            tier: 'Bronze',
            rank: 1,
        });
        expect(seen.onBoard).toEqual({ ...who, minutes: 58, rank: 1 });
        expect(seen.events.map(([, payload]) => payload)).toEqual([
            { userId: student.id, studying: false, runningSince: null },
            {
                userId: student.id,
                studying: true,
                runningSince: timer.startedAt,
            },
        ]);
        for (const secret of [
            'Private',
            student.email,
            session.id,
            session.startedAt,
            timer.id,
            task.id,
            task.date,
            seen.inputs.deleteExam.id as string,
            '78.25',
        ]) {
            expect(seen.everything).not.toContain(secret);
        }
    });

    const NOTHING_SHARED = {
        inSquad: { studying: false, weekMinutes: null },
        inSquadList: undefined,
        events: [],
        toldOfTotal: false,
    };

    const toggledOff = (toggle: string) =>
        observe(({ student }) => student.call('updateMe', { [toggle]: false }));

    it('loses the user’s dot with presence off', async () => {
        expect(await toggledOff('sharePresence')).toMatchObject({
            inSquad: { studying: false, runningSince: null, weekMinutes: 58 },
            inSquadList: undefined,
            events: [],
        });
    });

    it('loses the user’s total with totals off', async () => {
        expect(await toggledOff('shareTotals')).toMatchObject({
            inSquad: { studying: true, weekMinutes: null },
            toldOfTotal: false,
        });
    });

    it('loses the user’s rows with leaderboards off', async () => {
        expect(await toggledOff('shareLeaderboards')).toMatchObject({
            inDivision: undefined,
            onBoard: undefined,
        });
    });

    it('loses the user’s dot and total on being blocked', async () => {
        const seen = await observe(({ student, mate }) =>
            student.call('blockUser', { userId: mate.id })
        );
        expect(seen).toMatchObject(NOTHING_SHARED);
    });

    it('has no dot or total of a student who has not stayed', async () => {
        const seen = await observe(async ({ student, mate, inputs }) => {
            const { id } = inputs.getSquad;
            await student.call('makeSquadAdmin', inputs.makeSquadAdmin);
            await student.call('removeSquadMember', { id, userId: student.id });
            await runSql(api.database, 'truncate departures');
            await mate.call('addSquadMember', {
                id,
                nickname: student.nickname,
            });
        });
        expect(seen).toMatchObject(NOTHING_SHARED);
    });

    it('names the user only in the block list once the mate blocks them', async () => {
        const { student, everything, toldOfTotal } = await observe(
            ({ student, mate }) =>
                mate.call('blockUser', { userId: student.id })
        );
        // That list is in the mate's export too.
        expect(everything.split(student.id)).toHaveLength(3);
        expect(toldOfTotal).toBe(false);
    });
});
