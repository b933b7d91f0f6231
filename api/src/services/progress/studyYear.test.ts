import { expect, it } from 'vitest';

import { at } from '../../../../testing/clock';
import { timedSession } from '../../../../testing/students';
import { CHEMISTRY, PHYSICS, setUpApi } from '../../../test/harness';

const api = setUpApi();

it('counts each minute once, on the user’s own dates, and knows the last study however old', async () => {
    api.now = at('2029-03-01 12:00');
    const mia = await api.student();
    const post = (
        subjectId: string,
        start: string,
        minutes: number,
        source = 'timed'
    ) =>
        mia.call('postSession', {
            ...timedSession(subjectId, at(start), minutes),
            source,
        });
    await post(PHYSICS, '2027-05-01 09:00', 20);
    await post(CHEMISTRY, '2028-12-31 23:30', 60);
    await post(CHEMISTRY, '2029-01-01 00:00', 60, 'added');
    await post(CHEMISTRY, '2029-01-01 09:00', 45);
    expect(await mia.call('getStudyYear', { year: 2029 })).toEqual({
        minutes: { [CHEMISTRY]: { '2029-01-01': 75 } },
        firstDate: '2027-05-01',
        lastDates: { [CHEMISTRY]: '2029-01-01', [PHYSICS]: '2027-05-01' },
    });
    expect((await mia.call('getStudyYear', { year: 2028 })).minutes).toEqual({
        [CHEMISTRY]: { '2028-12-31': 60 },
    });
});

it('is empty for a new student', async () => {
    const mia = await api.student();
    expect(await mia.call('getStudyYear', { year: 2027 })).toEqual({
        minutes: {},
        firstDate: null,
        lastDates: {},
    });
});
