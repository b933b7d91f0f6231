import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { keys } from '@/api/resources/keys';
import { isLoaded } from '@/api/resources/loadState';
import type { Session } from '@/api/types';

import { cacheSession, findCoveredRange } from './cache';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const WEEK = { from: '2027-01-10', to: '2027-01-17' };

const on = (localDate: string) => ({ id: localDate, localDate }) as Session;
const rangeKey = (range: object) => [...keys.sessionRanges, range];

function withHistory(dates: string[], nextCursor: string | null) {
    const client = new QueryClient();
    const pages = [{ items: dates.map(on), nextCursor }];
    client.setQueryData(keys.history, { pages, pageParams: [null] });
    return client;
}

test('a saved session does not make an unfetched list pass for loaded', async () => {
    const client = new QueryClient();
    client.getQueryCache().build(client, { queryKey: rangeKey(JANUARY) });
    for (const date of ['2027-01-12', '2027-01-13']) {
        await cacheSession(client, date, on(date));
    }
    expect(client.getQueryData(rangeKey(JANUARY))).toHaveLength(2);
    expect(isLoaded(client.getQueryState(rangeKey(JANUARY)))).toBe(false);
    expect(findCoveredRange(client, WEEK)).toBeUndefined();
});

test('a practice mark follows its session to another subject, and goes with it', async () => {
    const client = new QueryClient();
    const paper = { sessionId: 'paper', subjectId: 'chemistry' };
    const other = { ...paper, sessionId: 'other' };
    client.setQueryData(keys.practice, [paper, other]);
    const moved = { ...on('2027-01-12'), id: 'paper', subjectId: 'physics' };
    await cacheSession(client, 'paper', moved);
    expect(client.getQueryData(keys.practice)).toEqual([
        { ...paper, subjectId: 'physics' },
        other,
    ]);
    await cacheSession(client, 'paper', null);
    expect(client.getQueryData(keys.practice)).toEqual([other]);
});

test('a week is known from a month that holds it, with the days beside it', () => {
    const client = new QueryClient();
    client.setQueryData(
        rangeKey(JANUARY),
        ['2027-01-19', '2027-01-18', '2027-01-12'].map(on)
    );
    expect(findCoveredRange(client, WEEK)).toEqual(
        ['2027-01-18', '2027-01-12'].map(on)
    );
    expect(
        findCoveredRange(client, { ...WEEK, to: '2027-02-01' })
    ).toBeUndefined();
});

test('or from history, only if that reaches back past it', () => {
    const dates = ['2027-01-12', '2027-01-09'];
    expect(findCoveredRange(withHistory(dates, 'more'), WEEK)).toBeUndefined();
    expect(findCoveredRange(withHistory(dates, null), WEEK)).toHaveLength(2);
    expect(
        findCoveredRange(withHistory([...dates, '2027-01-08'], 'more'), WEEK)
    ).toHaveLength(2);
});
