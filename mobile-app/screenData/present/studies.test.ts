import { expect, test } from 'vitest';

import { setUpRealServer } from '@/test/realServer';

import { changesOf, draftOf } from './studies';

const server = setUpRealServer();

test('a form sends only its difference from what it opened with', async () => {
    const { me } = await server.student({ units: ['Latin', 'Chess'] });
    const opened = draftOf(me);
    const chess = me.subjects.find(({ name }) => name === 'Chess')!;
    expect(changesOf(opened, opened, me)).toEqual({});
    expect(
        changesOf(
            opened,
            { ...opened, yearGroup: 11, ownNames: ['Latin', 'Art'] },
            me
        )
    ).toEqual({
        yearGroup: 11,
        subjectChanges: {
            addIds: [],
            addNames: ['Art'],
            removeIds: [chess.id],
        },
    });
});

test('a new path replaces her subjects, and leaves her nickname alone', async () => {
    const { me } = await server.student();
    const opened = draftOf(me);
    expect(
        changesOf(
            opened,
            { ...opened, segment: 'friends', ownNames: ['Art'] },
            me
        )
    ).toEqual({ segment: 'friends', subjectIds: [], units: ['Art'] });
});
