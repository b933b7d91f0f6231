import { MINUTE_MS } from '@study-timer-friends/rules';
import { parse } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { timedSession } from '../../../../../testing/students';
import type { Input, Operation } from '../../../../test/client';
import { furnishedStudent } from '../../../../test/everyRoute';
import {
    BIOLOGY,
    CHEMISTRY,
    setUpApi,
    type Student,
    SYDNEY,
} from '../../../../test/harness';

const api = setUpApi();

const PERTH = 'Australia/Perth';

/** A student whose account opens on that date. */
function studentOn(date: string, answers?: Input) {
    api.now = Date.parse(date);
    return api.student(answers);
}

async function readCsv(student: Student, name: Operation) {
    const { rawPayload, headers } = await student.send(name);
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect([...rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    return parse<Record<string, string>>(rawPayload, {
        bom: true,
        columns: true,
    });
}

async function readEvents(student: Student) {
    const { body } = await student.send('exportExams');
    return new ICAL.Component(ICAL.parse(body))
        .getAllSubcomponents('vevent')
        .map((component) => {
            const { uid, summary, sequence, startDate, endDate } =
                new ICAL.Event(component);
            const alerts = component
                .getAllSubcomponents('valarm')
                .map((alarm) => String(alarm.getFirstPropertyValue('trigger')));
            return {
                uid,
                summary,
                sequence,
                start: String(startDate),
                end: String(endDate),
                alerts,
            };
        });
}

const addExam = (student: Student, name: string, date: string, rest?: Input) =>
    student.call('createExam', {
        id: randomUUID(),
        subjectId: CHEMISTRY,
        name,
        date,
        ...rest,
    });

describe('sessions.csv', () => {
    it.each([
        [
            SYDNEY,
            [
                ['2027-10-04', '00:30', '01:30'],
                ['2027-10-03', '01:30', '03:30'],
                ['2027-04-04', '02:30', '02:30'],
            ],
        ],
        [
            PERTH,
            [
                ['2027-10-03', '21:30', '22:30'],
                ['2027-10-02', '23:30', '00:30'],
                ['2027-04-03', '23:30', '00:30'],
            ],
        ],
    ])(
        'has the times on the wall in %s, across daylight saving and after a move',
        async (timezone, times) => {
            const mia = await studentOn('2027-10-06', { timezone });
            for (const start of [
                '2027-04-03T15:30Z',
                '2027-10-02T15:30Z',
                '2027-10-03T13:30Z',
            ]) {
                await mia.call(
                    'postSession',
                    timedSession(CHEMISTRY, Date.parse(start), 60)
                );
            }
            await mia.call('updateMe', { timezone: 'Asia/Dubai' });
            expect(await readCsv(mia, 'exportSessions')).toMatchObject(
                times.map(([Date, Start, End]) => ({
                    Date,
                    Start,
                    End,
                    Minutes: '60',
                    Subject: 'Chemistry',
                }))
            );
        }
    );

    it('keeps what the user typed as text', async () => {
        const mia = await api.student({ units: ['=SUM(A1)'] });
        const subjectId = mia.me.subjects[2]!.id;
        const notes = ['=1+1', '@x\n+y', '-2', 'a, "b"\nc 中文 ✨'];
        for (const [index, note] of notes.entries()) {
            await mia.study(`Tue 1${9 - index}:00`, 30, { note, subjectId });
        }
        const rows = await readCsv(mia, 'exportSessions');
        expect(rows.map(({ Note }) => Note)).toEqual([
            "'=1+1",
            "'@x\n+y",
            "'-2",
            notes[3],
        ]);
        expect(rows[0]!.Subject).toBe("'=SUM(A1)");
    });

    it('holds every session of a long history once, as the JSON does, and lets others in meanwhile', async () => {
        const mia = await api.student();
        const { id } = await mia.study('Tue 16:00', 30);
        await api.database.sql.execute(`
            insert into sessions (user_id, id, subject_id, started_at, ended_at, pauses,
                paused_ms, duration_min, source, local_date, week_key, timezone)
            select user_id, gen_random_uuid(), subject_id, started_at - ago * interval '1 day',
                ended_at - ago * interval '1 day', pauses, 0, 30, source, local_date - ago, week_key, timezone
            from sessions, generate_series(1, 1999) ago where id = '${id}'`);
        const exporting = readCsv(mia, 'exportSessions');
        expect(await Promise.race([exporting, mia.outcome('getMe')])).toBe(
            '200'
        );
        expect(new Set((await exporting).map(({ Date }) => Date)).size).toBe(
            2000
        );
        expect((await mia.send('exportAccount')).json().sessions).toHaveLength(
            2000
        );
    });
});

it('marks.csv has results and practice papers, but nothing still to come', async () => {
    const subjectId = 'vce-chemistry';
    const mia = await studentOn('2027-06-01', {
        schoolState: 'VIC',
        subjectIds: [subjectId],
    });
    await addExam(mia, '+SAC, 1', '2027-02-20', {
        subjectId,
        kind: 'assessment',
        mark: { score: 42.5, outOf: 50 },
    });
    await addExam(mia, 'Exam', '2027-11-01', { subjectId });
    await mia.call('logPracticePaper', {
        id: randomUUID(),
        subjectId,
        name: '2023 VCAA',
        paper: 'Exam 1',
        date: '2027-05-01',
    });
    expect((await readCsv(mia, 'exportMarks')).map(Object.values)).toEqual([
        [
            '2027-05-01',
            'Chemistry',
            'Practice',
            '2023 VCAA',
            'Exam 1',
            '',
            '',
            '',
            '',
        ],
        [
            '2027-02-20',
            'Chemistry',
            'SAC',
            "'+SAC, 1",
            '',
            '42.5',
            '50',
            '85',
            '',
        ],
    ]);
});

describe('exams.ics', () => {
    it.each([
        [SYDNEY, ['2027-09-30T23:00:00Z', '2027-10-02T22:00:00Z'], '-PT14H'],
        [PERTH, ['2027-10-01T01:00:00Z', '2027-10-03T01:00:00Z'], '-PT15H'],
    ])(
        'has timed papers in UTC for %s, each side of daylight saving, and the rest all day',
        async (timezone, [before, after], eve) => {
            const mia = await studentOn('2027-09-01', { timezone });
            const timed = {
                startTime: '09:00',
                readingMin: 15,
                workingMin: 120,
            };
            await addExam(mia, 'Sat', '2027-08-01');
            await addExam(mia, 'Dropped', '2027-11-01', { subjectId: BIOLOGY });
            await addExam(mia, 'Paper 1', '2027-10-01', {
                ...timed,
                kind: 'trial',
            });
            await addExam(mia, 'Written exam', '2027-10-03', timed);
            await addExam(mia, 'Task; a, b\\c 中文', '2027-10-20');
            const events = await readEvents(mia);
            expect(events).toMatchObject([
                {
                    summary: 'Chemistry Paper 1 trial',
                    start: before,
                    alerts: ['-PT15H', '-PT1H'],
                },
                { summary: 'Chemistry', start: after, alerts: [eve, '-PT1H'] },
                {
                    summary: 'Chemistry Task; a, b\\c 中文',
                    start: '2027-10-20',
                    end: '2027-10-21',
                    alerts: ['-PT6H'],
                },
            ]);
            expect(Date.parse(events[0]!.end) - Date.parse(before!)).toBe(
                135 * MINUTE_MS
            );
        }
    );

    it('gives a moved paper the same id and a later sequence', async () => {
        const mia = await studentOn('2027-09-01');
        const { id } = await addExam(mia, 'Exam', '2027-10-01');
        const [first] = await readEvents(mia);
        await mia.call('updateExam', { id, date: '2027-10-02' });
        const [second] = await readEvents(mia);
        expect(second).toMatchObject({ uid: first!.uid, start: '2027-10-02' });
        expect(second!.sequence).toBeGreaterThan(first!.sequence);
    });
});

it('account.json has all that is the user’s, even when suspended, and nothing of a mate’s', async () => {
    const { student, mate, stranger, session, task, inputs } =
        await furnishedStudent(api);
    await student.call('sendCheer', inputs.sendCheer);
    await student.call('reportUser', inputs.reportUser);
    await student.call('blockUser', inputs.blockUser);
    await api.database.sql.execute(`select suspend_account('${student.id}')`);
    const reply = await student.send('exportAccount');
    expect(reply.json()).toMatchObject({
        profile: { email: student.email },
        sessions: [
            {
                id: session.id,
                note: 'Private note',
                startedAt: session.startedAt,
            },
        ],
        tasks: [task],
        exams: [{ name: 'Private paper' }],
        practicePapers: [{ name: 'Private mock' }, { sessionId: session.id }],
        weeks: [{ points: 5 }],
        cheers: [{ sent: true }],
        blocks: [{ nickname: stranger.nickname }],
        reports: [{ text: 'Adverts' }],
        squads: [{ name: 'Library' }],
    });
    for (const secret of [mate.email, mate.id, stranger.email, 'nicknameKey']) {
        expect(reply.body).not.toContain(secret);
    }
});
