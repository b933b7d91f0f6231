import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createOutbox } from './outbox';
import type { Dispatch } from './publisher';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const event = (name: string): Dispatch => ({
    kind: 'event',
    userIds: [randomUUID()],
    name,
    payload: {},
});

function outboxWith(dispatches: Dispatch[]) {
    const notices: Dispatch[][] = [];
    const outbox = createOutbox((notice) => notices.push(notice));
    dispatches.forEach(outbox.add);
    return notices;
}

it('holds hints for a moment, and sends them as one notice', () => {
    const hints = [event('sessions:changed'), event('tasks:changed')];
    const notices = outboxWith(hints);
    vi.advanceTimersByTime(1);
    expect(notices).toEqual([]);
    vi.advanceTimersByTime(50);
    expect(notices).toEqual([hints]);
});

it('sends anything else at once, behind the hints before it', () => {
    const dispatches = [event('timer:changed'), event('presence:update')];
    const notices = outboxWith(dispatches);
    vi.advanceTimersByTime(1);
    expect(notices).toEqual([dispatches]);
    vi.runAllTimers();
    expect(notices).toHaveLength(1);
});

it('splits a flood, in order, into notices that PostgreSQL takes', () => {
    const flood = Array.from({ length: 1000 }, () => event('exams:changed'));
    const notices = outboxWith(flood);
    vi.runAllTimers();
    expect(notices.flat()).toEqual(flood);
    const sizes = notices.map((notice) => JSON.stringify(notice).length);
    expect(Math.max(...sizes)).toBeLessThan(7_600);
    expect(notices.length).toBeLessThan(20);
});
