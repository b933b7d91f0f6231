import { afterEach, beforeEach, expect, it } from '@jest/globals';

import { keys } from '@/api/resources/keys';

import { centre } from './fakes/notificationCentre';
import { at, clock, wait } from './phone';
import { kill, openOnScreen, settle, storeAccount } from './storedAccount';

beforeEach(storeAccount);
afterEach(kill);

const ofExams = (notifications: typeof centre.pending) =>
    [...notifications]
        .filter(([kind]) => kind.startsWith('exam'))
        .map(([, { content }]) => `${content.title}: ${content.body}`);

async function openWithExams() {
    const account = await openOnScreen();
    const [subject] = account.profile.getState().me!.subjects;
    const exam = (name: string, date: string, rest?: object) => ({
        id: name,
        subjectId: subject!.id,
        name,
        date,
        kind: 'final',
        startTime: null,
        readingMin: null,
        workingMin: null,
        ...rest,
    });
    account.cache.queryClient.setQueryData(keys.exams, [
        exam('Paper 1', '2027-01-07', { startTime: '09:50' }),
        exam('Paper 2', '2027-01-07'),
        exam('Paper 3', '2027-01-08'),
        exam('Sat early', '2027-01-09', { sat: true }),
        exam('Dropped', '2027-01-09', { subjectId: 'dropped' }),
    ]);
    await settle();
    return { account, name: subject!.name };
}

it('reminds the user on each evening before an exam, with the app closed', async () => {
    const { name } = await openWithExams();
    kill();
    wait(at('17:59') - clock.trueNow);
    expect(ofExams(centre.delivered)).toEqual([]);

    wait(at('18:00', '2027-01-09') - clock.trueNow);
    expect(ofExams(centre.delivered)).toEqual([
        `On Thursday: ${name} Paper 1 at 09:50, ${name} Paper 2`,
        `On Friday: ${name} Paper 3`,
    ]);
});

it('follows a change that has not synced, and the switch', async () => {
    const { account } = await openWithExams();
    account.writes.add({ kind: 'exam.delete', id: 'Paper 3' });
    await settle();
    expect(ofExams(centre.pending)).toHaveLength(1);

    account.preferences.setState({ notificationsOn: false });
    await settle();
    expect(ofExams(centre.pending)).toEqual([]);
});
