import { createSearch, LIMITS } from '@study-timer-friends/rules';
import { useMemo, useState } from 'react';

import { useLoad } from '@/api/resources/load';
import { useCourses } from '@/api/resources/lookups';
import type { PickSubjects } from '@/components/screens/PickSubjects';
import type { Named } from '@/stores/studiesDraft';
import { toast } from '@/toast';

import { areasOf, FOLDED_AREA } from './present/learningAreas';
import type { ScreenData } from './ScreenData';
import { useStudiesDraft } from './studiesDraft';

const MATCHES_SHOWN = 12;
const JUNIOR_CURRICULA = ['AC', 'ELECTIVE'];

export function usePickSubjectsData(
    onSaved: () => void
): ScreenData<typeof PickSubjects> {
    const { draft, change, save, addOwnName, removeOwnName } =
        useStudiesDraft();
    const { courses: chosen, ownNames, yearGroup, school } = draft;
    const [query, onQuery] = useState('');
    const [ib, setIb] = useState(false);
    const [senior, setSenior] = useState(false);
    const asksSenior = yearGroup === 10;
    const catalogue = useCourses(
        school && yearGroup
            ? {
                  state: school.state,
                  yearGroup,
                  ib,
                  senior: senior && asksSenior,
              }
            : null
    );
    const offered = useMemo(() => catalogue.data ?? [], [catalogue.data]);
    const search = useMemo(
        () =>
            createSearch(offered, ({ name, aliases }) => ({
                names: [name, ...aliases],
            })),
        [offered]
    );

    function toggle({ id, name }: Named) {
        const others = chosen.filter((course) => course.id !== id);
        if (others.length < chosen.length) return change({ courses: others });
        if (chosen.length + ownNames.length >= LIMITS.subjectsPerUser) {
            return toast(
                `You can have at most ${LIMITS.subjectsPerUser} subjects.`,
                'error'
            );
        }
        change({ courses: [...chosen, { id, name }] });
    }
    const mixed = ib || (senior && asksSenior);
    const optionOf = (course: Named & { curriculum?: string }) => ({
        key: course.id,
        name: course.name,
        // Two courses can share a name once curricula are mixed.
        detail:
            mixed && !JUNIOR_CURRICULA.includes(course.curriculum ?? '')
                ? course.curriculum
                : undefined,
        chosen: chosen.some(({ id }) => id === course.id),
        toggle: () => toggle(course),
    });

    const notOffered = [
        ...chosen
            .filter(({ id }) => !offered.some((course) => course.id === id))
            .map(optionOf),
        ...ownNames.map((name) => ({
            key: name,
            name,
            chosen: true,
            toggle: () => removeOwnName(name),
        })),
    ];
    const listed =
        query.trim() === ''
            ? areasOf(offered).map((title) => ({
                  title,
                  courses: offered
                      .filter(({ learningArea }) => learningArea === title)
                      .map(optionOf),
              }))
            : [
                  {
                      title: 'Matches',
                      courses: search(query, MATCHES_SHOWN).map(optionOf),
                  },
              ];

    return {
        schoolName: school?.name ?? '',
        yearGroup,
        onYearGroup: (year: number) => change({ yearGroup: year }),
        query,
        onQuery,
        load: useLoad(catalogue),
        areas: [{ title: 'Also chosen', courses: notOffered }, ...listed]
            .filter(({ courses }) => courses.length > 0)
            .map((area) => ({ ...area, folds: area.title === FOLDED_AREA })),
        chosenNames: [...chosen.map(({ name }) => name), ...ownNames],
        ib: { on: ib, onChange: setIb },
        senior: asksSenior ? { on: senior, onChange: setSenior } : null,
        onAddOwn(name: string) {
            addOwnName(name, LIMITS.subjectsPerUser - chosen.length);
            onQuery('');
        },
        onSave: () => save().then(onSaved),
    };
}
