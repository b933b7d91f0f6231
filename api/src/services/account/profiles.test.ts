import { describe, expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
import {
    BIOLOGY,
    CHEMISTRY,
    PHYSICS,
    setUpApi,
    SYDNEY,
    universityStudent,
} from '../../../test/harness';

const api = setUpApi();
const names = (count: number) =>
    Array.from({ length: count }, (_, index) => `Unit ${index}`);

describe('onboarding', () => {
    it('takes a school and three of its subjects, and is safe to retry', async () => {
        const mia = await api.signIn();
        expect(await mia.outcome('getDivision')).toBe(
            '403 onboarding_required'
        );
        const schools = await mia.call('searchSchools', { q: 'james ruse' });
        const school = schools.items[0]!;
        const { items } = await mia.call('listSchoolSubjects', {
            id: school.id,
            yearGroup: 12,
        });
        const subjectIds = [PHYSICS, BIOLOGY, CHEMISTRY];
        expect(items.map(({ id }) => id)).toEqual(
            expect.arrayContaining(subjectIds)
        );
        const answers = {
            segment: 'highschool',
            nickname: 'Ruse Mia',
            timezone: SYDNEY,
            schoolId: school.id,
            yearGroup: 12,
            subjectIds,
            units: ['Debating'],
        };
        const me = await mia.call('completeOnboarding', answers);
        expect(me).toMatchObject({
            schoolName: school.name,
            schoolState: 'NSW',
            universityId: null,
            subjects: [
                { id: PHYSICS, colour: 0, own: false },
                { id: BIOLOGY, colour: 1 },
                { id: CHEMISTRY, colour: 2 },
                { name: 'Debating', colour: 3, own: true },
            ],
        });
        expect(await mia.call('completeOnboarding', answers)).toEqual(me);
    });

    it('offers IB subjects only on request', async () => {
        const mia = await api.signIn();
        const curricula = async (ib: boolean) => {
            const query = { state: 'VIC', yearGroup: 12, ib };
            const { items } = await mia.call('listSubjects', query);
            return [...new Set(items.map((one) => one.curriculum))].sort();
        };
        expect(await curricula(false)).toEqual(['VCE']);
        expect(await curricula(true)).toEqual(['IB', 'VCE']);
    });

    it('gives a friends-only studier General study', async () => {
        const { me } = await api.student({ segment: 'friends', yearGroup: 9 });
        expect(me.subjects).toMatchObject([{ name: 'General study' }]);
        expect(me.yearGroup).toBeNull();
    });

    it.each([
        [{ schoolName: null }, 'invalid_input'],
        [{ schoolState: null }, 'invalid_input'],
        [{ yearGroup: null }, 'invalid_input'],
        [{ subjectIds: [] }, 'invalid_input'],
        [{ schoolId: 'nowhere' }, 'unknown_school'],
        [{ subjectIds: ['nothing'] }, 'unknown_subject'],
        [{ segment: 'university' }, 'invalid_input'],
        [{ segment: 'university', universityId: 'no' }, 'unknown_university'],
        [{ units: names(29) }, 'too_many_subjects'],
        [{ theme: 'dark', examDates: { no: null } }, 'invalid_input'],
    ])('refuses %j and changes nothing', async (changes, code) => {
        const mia = await api.student();
        expect(await mia.outcome('updateMe', changes)).toBe(`400 ${code}`);
        expect(await mia.call('getMe')).toEqual(mia.me);
    });

    it('allows 30 subjects, and 12 units', async () => {
        const { me } = await api.student({ units: names(28) });
        expect(me.subjects).toHaveLength(30);
        const uni = await universityStudent(api, 'monash', names(12));
        expect(uni.me.universityName).toBe('Monash University');
        expect(await uni.outcome('updateMe', { units: names(13) })).toBe(
            '400 too_many_units'
        );
    });
});

describe('nicknames', () => {
    it('are unique whatever their case and form', async () => {
        const zoe = await api.student({ nickname: 'Zoë' });
        const other = await api.student();
        const nickname = 'ＺOE\u0308';
        expect(await other.call('checkNickname', { nickname })).toEqual({
            available: false,
        });
        expect(await zoe.call('checkNickname', { nickname })).toEqual({
            available: true,
        });
        expect(await other.outcome('updateMe', { nickname })).toBe(
            '409 nickname_taken'
        );
    });

    it('go to one of those who race for them', async () => {
        const students = await times(5, () => api.student());
        const outcomes = await Promise.all(
            students.map((one) => one.outcome('updateMe', { nickname: 'Ace' }))
        );
        expect(tally(outcomes)).toEqual({ 200: 1, '409 nickname_taken': 4 });
    });
});

describe('changing subjects', () => {
    it('keeps a dropped subject, its history and its points', async () => {
        const mia = await api.student();
        await mia.study('Tue 16:00', 30);
        const me = await mia.call('updateMe', {
            subjectIds: [PHYSICS, BIOLOGY],
        });
        expect(me.subjects).toMatchObject([
            { id: PHYSICS, colour: 1 },
            { id: BIOLOGY, colour: 2 },
        ]);
        expect(me.droppedSubjects).toMatchObject([{ id: CHEMISTRY }]);
        await mia.study('Tue 17:00', 30, { subjectId: CHEMISTRY });
        expect((await mia.division()).points).toBe(10);

        const subjectIds = [CHEMISTRY, PHYSICS, BIOLOGY];
        const { subjects } = await mia.call('updateMe', { subjectIds });
        expect(subjects.map(({ colour }) => colour)).toEqual([0, 1, 2]);
    });

    it('gives a unit its old id when its name comes back', async () => {
        const mia = await api.student({ segment: 'friends', units: ['Art 1'] });
        await mia.call('updateMe', { units: ['Music'] });
        const me = await mia.call('updateMe', { units: ['ART1', 'art 1'] });
        expect(me.subjects).toMatchObject([
            { id: mia.subjectId, name: 'ART1' },
        ]);
    });
});

it('changes timezone only while both zones are in the same week', async () => {
    const mia = await api.student();
    const travel = async () =>
        (await mia.call('updateMe', { timezone: 'Europe/London' })).timezone;
    api.goTo('Mon+1 02:00');
    expect(await travel()).toBe(SYDNEY);
    api.goTo('Mon+1 13:00');
    expect(await travel()).toBe('Europe/London');
});

describe('a change from a stale device', () => {
    it('unticking a subject undoes neither a nickname nor a school', async () => {
        const mia = await api.student();
        await mia.study('Tue 16:00', 30, { subjectId: PHYSICS });
        const { items } = await mia.call('searchSchools', { q: 'james ruse' });
        const changes = { nickname: 'Fresh Mia', schoolId: items[0]!.id };
        await mia.call('updateMe', changes);
        await mia.call('updateMe', {
            subjectChanges: { addIds: [BIOLOGY], addNames: ['Debating'] },
        });
        expect(
            await mia.call('updateMe', {
                subjectChanges: { removeIds: [PHYSICS] },
            })
        ).toMatchObject({
            ...changes,
            subjects: [
                { id: CHEMISTRY },
                { id: BIOLOGY },
                { name: 'Debating' },
            ],
            droppedSubjects: [{ id: PHYSICS }],
        });
    });

    it('touches only the fields that it sends', async () => {
        const mia = await api.student();
        const { items } = await mia.call('searchSchools', { q: 'james ruse' });
        let me = await mia.call('updateMe', { schoolId: items[0]!.id });
        for (const change of [
            { nickname: 'Lone field' },
            { yearGroup: 11 },
            { shareTotals: false },
            { schoolId: null, schoolName: 'Home School' },
            { schoolState: 'VIC' },
        ]) {
            const next = await mia.call('updateMe', change);
            expect(next).toEqual({ ...me, ...change });
            me = next;
        }
    });

    it('can be sent twice, and meets the limits of a whole list', async () => {
        const mia = await universityStudent(api, 'monash');
        const change = (subjectChanges: object) =>
            mia.outcome('updateMe', { subjectChanges });
        const removeIds = [mia.subjectId];
        expect(await change({ removeIds })).toBe('400 invalid_input');
        expect(await change({ addIds: ['no-such'] })).toBe(
            '400 unknown_subject'
        );
        expect(await change({ addNames: names(12) })).toBe(
            '400 too_many_units'
        );
        const swap = { subjectChanges: { addNames: names(12), removeIds } };
        const me = await mia.call('updateMe', swap);
        expect(me.subjects.map(({ name }) => name)).toEqual(names(12));
        expect(await mia.call('updateMe', swap)).toEqual(me);
    });
});
