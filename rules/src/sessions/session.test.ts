import { expect, test } from 'vitest';

import { at, lasting, SYDNEY } from '../../test/sydney';
import { MINUTE_MS } from '../duration';
import {
    pauseStopwatch,
    startStopwatch,
    stopStopwatch,
} from '../timer/stopwatch';
import {
    addedStudyProblem,
    correctSpan,
    judgeSession,
    measureSpan,
} from './session';
import { type Span, spanProblem } from './span';

const judge = (span: Span, arrivedAt = span.endedAt) =>
    judgeSession({ ...span, source: 'timed' }, arrivedAt, SYDNEY);

test('moving the end earlier keeps a session timed', () => {
    const session = judge(lasting('2027-01-05 16:00', 180));
    const shortenSession = (span: Span, endedAt: number) =>
        measureSpan(correctSpan(span, { endedAt }), null);
    expect(shortenSession(session, at('2027-01-05 16:42'))).toMatchObject({
        durationMin: 42,
        uncountedReason: null,
    });
    expect(
        shortenSession(session, at('2027-01-05 16:04')).uncountedReason
    ).toBe('too_short');
    expect(shortenSession(session, at('2027-01-05 23:00')).durationMin).toBe(
        180
    );
});

test('five whole minutes count, and a second less does not', () => {
    const five = lasting('2027-01-05 16:00', 5);
    expect(judge({ ...five, endedAt: five.endedAt - 1000 })).toMatchObject({
        durationMin: 4,
        uncountedReason: 'too_short',
    });
    expect(judge(five)).toMatchObject({
        durationMin: 5,
        uncountedReason: null,
    });
});

test('a session belongs wholly to the day it started', () => {
    expect(judge(lasting('2027-01-05 23:00', 120))).toMatchObject({
        localDate: '2027-01-05',
        durationMin: 120,
    });
});

test('one that crosses Sunday midnight has until Monday noon', () => {
    const span = lasting('2027-01-10 23:30', 60);
    expect(judge(span)).toMatchObject({
        weekKey: '2027-W01',
        uncountedReason: null,
    });
    expect(judge(span, at('2027-01-11 11:59')).uncountedReason).toBeNull();
    expect(judge(span, at('2027-01-11 12:00')).uncountedReason).toBe(
        'synced_late'
    );
});

test('a timer paused over Sunday midnight still counts when the user finishes it', () => {
    const paused = pauseStopwatch(
        startStopwatch(at('2027-01-10 21:30')),
        at('2027-01-10 23:45')
    );
    expect(judge(stopStopwatch(paused, at('2027-01-11 00:05')))).toMatchObject({
        durationMin: 135,
        weekKey: '2027-W01',
        uncountedReason: null,
    });
});

test('any other that arrives after its week is history only', () => {
    const span = lasting('2027-01-10 20:00', 60);
    expect(judge(span, at('2027-01-10 23:59')).uncountedReason).toBeNull();
    expect(judge(span, at('2027-01-11 00:05'))).toMatchObject({
        durationMin: 60,
        uncountedReason: 'synced_late',
    });
});

test('a pause seen in time earns grace, for no more than was seen', () => {
    const judgeSeen = (minutes: number, seenMin: number, arrival = '07:30') =>
        judgeSession(
            { ...lasting('2027-01-10 20:00', minutes), source: 'timed' },
            at(`2027-01-11 ${arrival}`),
            SYDNEY,
            seenMin * MINUTE_MS
        );
    expect(judgeSeen(120, 120)).toMatchObject({
        uncountedReason: null,
        countableMin: null,
    });
    expect(judgeSeen(150, 120.5)).toMatchObject({
        durationMin: 150,
        uncountedReason: null,
        countableMin: 120,
    });
    expect(judgeSeen(240, 120).countableMin).toBeNull();
    expect(judgeSeen(120, 4).uncountedReason).toBe('synced_late');
    expect(judgeSeen(120, 120, '15:45').uncountedReason).toBeNull();
});

test('a pause from Tuesday to Sunday midnight earns no grace', () => {
    const paused = pauseStopwatch(
        startStopwatch(at('2027-01-05 16:00')),
        at('2027-01-05 18:00')
    );
    const span = stopStopwatch(paused, at('2027-01-11 00:00'));
    expect(judge(span, at('2027-01-11 09:00'))).toMatchObject({
        durationMin: 120,
        uncountedReason: 'synced_late',
    });
});

test('no time after the server’s clock counts', () => {
    const arrival = at('2027-01-05 16:12');
    expect(judge(lasting('2027-01-05 16:00', 312), arrival).durationMin).toBe(
        12
    );
    expect(judge(lasting('2027-01-05 16:00', 14), arrival).durationMin).toBe(
        14
    );
    expect(judge(lasting('2027-01-05 21:00', 30), arrival)).toMatchObject({
        durationMin: 30,
        uncountedReason: 'clock',
    });
});

test('added study lasts 1 to 600 minutes and is in the past', () => {
    const now = at('2027-01-05 20:00');
    const problem = (start: string, minutes: number) =>
        addedStudyProblem(lasting(start, minutes), now);
    expect(
        [1, 600].map((minutes) => problem('2027-01-05 08:00', minutes))
    ).toEqual([null, null]);
    expect(problem('2027-01-05 08:00', 0)).toMatch(/1 to 600/);
    expect(problem('2027-01-05 19:00', 601)).toMatch(/1 to 600/);
    expect(problem('2027-01-05 19:30', 60)).toMatch(/future/);
});

test('impossible spans are named', () => {
    const span = { startedAt: 0, endedAt: 100 };
    expect(spanProblem({ startedAt: 5, endedAt: 4, pauses: [] })).toMatch(
        /before it starts/
    );
    for (const pauses of [
        [{ from: 20, to: 10 }],
        [{ from: 90, to: 110 }],
        [
            { from: 10, to: 30 },
            { from: 20, to: 40 },
        ],
    ]) {
        expect(spanProblem({ ...span, pauses })).toMatch(/in order/);
    }
});
