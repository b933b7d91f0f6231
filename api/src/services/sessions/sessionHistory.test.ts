import { expect, it } from 'vitest';

import { times } from '../../../test/client';
import { dumpTables } from '../../../test/database';
import { PHYSICS, setUpApi } from '../../../test/harness';

const api = setUpApi();

it('corrects a session, and a retry of its post undoes nothing', async () => {
    const mia = await api.student();
    const posted = mia.session('Tue 16:00', 180, { note: 'First' });
    const { id } = await mia.call('postSession', posted);
    const correction = {
        id,
        endedAt: api.iso('Tue 16:42'),
        subjectId: PHYSICS,
    };
    const corrected = await mia.call('updateSession', correction);
    expect(corrected).toMatchObject({
        durationMin: 42,
        subjectName: 'Physics',
        note: 'First',
    });
    expect(await mia.call('updateSession', correction)).toEqual(corrected);
    expect(await mia.call('postSession', posted)).toEqual(corrected);
    expect((await mia.division()).points).toBe(7);
    expect((await mia.board(PHYSICS)).own?.minutes).toBe(42);
    expect((await mia.board()).own).toBeNull();
    expect((await mia.call('updateSession', { id, note: '' })).note).toBeNull();
});

it('never makes a session longer, or ends it before its start', async () => {
    const mia = await api.student();
    const { id } = await mia.study('Tue 16:00', 30);
    const endAt = (moment: string) =>
        mia.outcome('updateSession', { id, endedAt: api.iso(moment) });
    expect(await endAt('Tue 16:31')).toBe('400 invalid_input');
    expect(await endAt('Tue 15:59')).toBe('400 invalid_input');
    expect(await endAt('Tue 16:04')).toBe('200');
    expect(await mia.division()).toMatchObject({ minutes: 0, rank: 1 });
});

it('deletes a session for good', async () => {
    const mia = await api.student();
    const posted = mia.session('Tue 16:00', 30, { note: 'Regretted' });
    await mia.call('postSession', posted);
    await mia.call('deleteSession', { id: posted.id });
    await mia.call('deleteSession', { id: posted.id });
    expect(await mia.outcome('postSession', posted)).toBe(
        '410 session_deleted'
    );
    expect(await mia.outcome('updateSession', posted)).toBe(
        '410 session_deleted'
    );
    expect((await mia.division()).points).toBe(0);
    expect(JSON.stringify(await dumpTables(api.database))).not.toContain(
        'Regretted'
    );
});

it('pages newest first, also through sessions that start together', async () => {
    const mia = await api.student();
    await times(9, (index) => mia.study(`Tue 1${index % 3}:00`, 10));
    const all = await mia.call('listSessions');
    const starts = all.items.map(({ startedAt }) => startedAt);
    expect(starts).toEqual([...starts].sort().reverse());

    const pages = [];
    let cursor: string | undefined;
    do {
        const page = await mia.call('listSessions', { limit: 4, cursor });
        pages.push(page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(pages.map(({ length }) => length)).toEqual([4, 4, 1]);
    expect(pages.flat()).toEqual(all.items);
});
