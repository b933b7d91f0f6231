import { expect, test } from 'vitest';

import { withSubjectLabels } from '@/api/resources/studies/subjectLabels';
import type { CatalogueSubject } from '@/api/types';
import type { StudiesDraft } from '@/stores/studies/studiesDraft';
import { CHEMISTRY, setUpRealServer, type Student } from '@/test/realServer';

import { changesOf, draftOf, ownOf } from './answers';
import { moveCourse, moveOffersOf, toggleCourse } from './courseMoves';
import { addOwn, removeOwn, renameOwn } from './ownSubjects';
import { searchHintOf } from './searchHint';

const server = setUpRealServer();

async function coursesOf(
    { ask }: Student,
    state: string,
    yearGroup: number
): Promise<CatalogueSubject[]> {
    const route = `/subjects?state=${state}&yearGroup=${yearGroup}`;
    return (await ask(route)).items;
}

const namesOf = (subjects: { name: string }[]) =>
    subjects.map(({ name }) => name);

test('a form sends only its difference from what it opened with', async () => {
    const { me } = await server.student({ units: ['Latni', 'Chess'] });
    const opened = draftOf(me);
    const [latin, chess] = opened.own.highschool;
    expect(changesOf(opened, opened)).toEqual({});
    const renamed = renameOwn(removeOwn(opened, 'Chess'), 'Latni', 'Latin');
    expect(
        changesOf(opened, { ...addOwn(renamed, 'Art', 2), yearGroup: 11 })
    ).toEqual({
        yearGroup: 11,
        subjectChanges: {
            addNames: ['Art'],
            removeIds: [chess!.id],
            renames: [{ id: latin!.id, name: 'Latin' }],
        },
    });
    expect(() => renameOwn(opened, 'Latni', 'chess')).toThrow('already have');
});

test('a new path takes nothing from the old, and leaves the user’s nickname alone', async () => {
    const { me } = await server.student({ units: ['Latin'] });
    const opened = draftOf(me);
    const university = { id: null, name: 'Box Hill TAFE' };
    const draft = addOwn(
        { ...opened, segment: 'university', university },
        'Welding',
        12
    );
    expect(changesOf(opened, draft)).toEqual({
        segment: 'university',
        universityName: 'Box Hill TAFE',
        subjectIds: [],
        units: ['Welding'],
    });
    expect(changesOf(opened, { ...draft, segment: 'highschool' })).toEqual({});
    expect(changesOf(opened, { ...draft, segment: 'friends' })).toEqual({
        segment: 'friends',
        subjectIds: [],
        units: [],
    });
});

test('Year 11 offers the courses that follow Year 10’s', async () => {
    const student = await server.student({
        yearGroup: 10,
        subjectIds: ['ac-english', 'ac-mathematics', 'ac-science'],
    });
    const opened = draftOf(student.me);
    const junior = await coursesOf(student, 'VIC', 10);
    expect(moveOffersOf(opened, junior, junior)).toEqual([]);

    const senior = await coursesOf(student, 'VIC', 11);
    const [english, maths, science] = moveOffersOf(opened, senior, senior);
    expect(english!.title).toBe('English (junior)');
    expect(english!.matches[0]!.id).toBe('vce-english');
    expect(namesOf(maths!.matches)).toContain('Mathematical Methods');
    expect(namesOf(science!.matches)).toContain('Chemistry');

    const moved = moveCourse(opened, english!, english!.matches[0]!);
    expect(changesOf(opened, moved).subjectChanges).toEqual({
        moves: [{ fromId: 'ac-english', toId: 'vce-english' }],
    });
    const unticked = toggleCourse(moved, english!.matches[0]!);
    expect(changesOf(opened, unticked).subjectChanges).toEqual({
        removeIds: ['ac-english'],
    });
});

test('the user’s own Chemistry and an interstate one are labelled, and fold into one', async () => {
    const student = await server.student({
        subjectIds: [CHEMISTRY.subjectId],
        units: ['chemistry', 'Chess'],
    });
    const { me } = student;
    expect(namesOf(withSubjectLabels(me).subjects)).toEqual([
        'Chemistry (HSC)',
        'chemistry (my own)',
        'Chess',
    ]);
    const afterDropping = withSubjectLabels({
        ...me,
        subjects: me.subjects.slice(1),
        droppedSubjects: me.subjects.slice(0, 1),
    });
    expect(namesOf(afterDropping.subjects)).toEqual(['chemistry', 'Chess']);
    expect(namesOf(afterDropping.droppedSubjects)).toEqual(['Chemistry (HSC)']);

    const offered = await coursesOf(student, 'QLD', 12);
    const opened = draftOf(me);
    const draft = moveOffersOf(opened, offered, offered).reduce<StudiesDraft>(
        (now, offer) => moveCourse(now, offer, offer.matches[0]!),
        opened
    );
    expect(namesOf([...draft.courses, ...ownOf(draft)])).toEqual([
        'Chemistry',
        'Chess',
    ]);
    expect(changesOf(opened, draft).subjectChanges).toEqual({
        moves: [
            { fromId: CHEMISTRY.subjectId, toId: 'qce-chemistry' },
            { fromId: me.subjects[1]!.id, toId: 'qce-chemistry' },
        ],
    });
});

test('the search hint names courses of the user’s own state and year', async () => {
    const student = await server.student();
    const hint = async (state: string, yearGroup: number) =>
        searchHintOf(await coursesOf(student, state, yearGroup));
    expect(await hint('NSW', 12)).toBe('Try “ext 1” or “chem”');
    expect(await hint('VIC', 12)).toBe('Try “methods” or “chem”');
    expect(await hint('NSW', 8)).toBe('Try “maths” or “geo”');
});
