import {
    createSearch,
    LIMITS,
    subjectNameKey,
} from '@study-timer-friends/rules';
import { useMemo, useState } from 'react';

import { useLoad } from '@/api/resources/load';
import { useCourses } from '@/api/resources/studies/lookups';
import type { CatalogueSubject } from '@/api/types';
import type { MoveOfferData } from '@/components/studies/MoveOffers';
import type { PickSubjectsScreen } from '@/components/studies/PickSubjectsScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import type { Course, StudiesDraft } from '@/stores/studies/studiesDraft';
import { toast } from '@/toast';
import { isJuniorCurriculum, listNames } from '@/wording';

import { ownOf } from './answers';
import {
    moveCourse,
    type MoveOffer,
    moveOffersOf,
    toggleCourse,
} from './courseMoves';
import { useSubjectSaving } from './droppedSubjects';
import { areasOf, FOLDED_AREA } from './learningAreas';
import { addOwn, removeOwn, renameOwn } from './ownSubjects';
import { searchHintOf } from './searchHint';
import { type Exits, useStudiesDraft } from './studiesDraft';

const MATCHES_SHOWN = 12;
const NO_COURSES: CatalogueSubject[] = [];

const kindOf = ({ curriculum }: Course) =>
    isJuniorCurriculum(curriculum) ? 'Junior' : (curriculum ?? undefined);

/** The courses of the user's state and year, and the switches that add to them. */
function useOffered({ school, yearGroup, courses }: StudiesDraft) {
    const [ib, setIb] = useState(false);
    const [senior, setSenior] = useState(false);
    const asksSenior = yearGroup === 10;
    const yearAndState =
        school && yearGroup ? { state: school.state, yearGroup } : null;
    const catalogue = useCourses(
        yearAndState && { ...yearAndState, ib, senior: senior && asksSenior }
    );
    const offered = catalogue.data ?? NO_COURSES;
    const others = courses.filter(
        ({ id }) => !offered.some((course) => course.id === id)
    );
    // One of the others may only be hidden by a switch, and not outgrown.
    const widest = useCourses(
        yearAndState && others.length > 0
            ? { ...yearAndState, ib: true, senior: true }
            : null
    );
    const isKnown = [catalogue, widest].every(
        ({ data, isPlaceholderData }) => data && !isPlaceholderData
    );
    return {
        offered,
        others,
        allowed: isKnown && widest.data ? widest.data : courses,
        mixed: ib || (senior && asksSenior),
        load: useLoad(catalogue),
        ib: { on: ib, onChange: setIb },
        senior: asksSenior ? { on: senior, onChange: setSenior } : null,
    };
}

export function usePickSubjectsData(
    exits: Exits
): ScreenData<typeof PickSubjectsScreen> {
    const { draft, change, edit } = useStudiesDraft();
    const saving = useSubjectSaving(exits);
    const { courses: chosen, yearGroup, school } = draft;
    const ownNames = ownOf(draft).map(({ name }) => name);
    const [query, onQuery] = useState('');
    const { offered, others, allowed, mixed, ...catalogue } = useOffered(draft);
    const search = useMemo(
        () =>
            createSearch(offered, ({ name, aliases }) => ({
                names: [name, ...aliases],
            })),
        [offered]
    );
    const searchHint = useMemo(() => searchHintOf(offered), [offered]);

    const isChosen = (course: Course) =>
        chosen.some(({ id }) => id === course.id);
    function toggle(course: Course) {
        const isFull =
            chosen.length + ownNames.length >= LIMITS.subjectsPerUser;
        if (isFull && !isChosen(course)) {
            return toast(
                `You can have at most ${LIMITS.subjectsPerUser} subjects.`,
                'error'
            );
        }
        edit((now) => toggleCourse(now, course));
    }
    function detailOf(course: Course) {
        const earlier = draft.moves
            .filter(({ toId }) => toId === course.id)
            .map(({ fromName }) => fromName);
        if (earlier.length > 0) return `Replaces ${listNames(earlier)}`;
        // Two courses can share a name once curricula are mixed.
        const needsLabel =
            others.includes(course) ||
            (mixed && !isJuniorCurriculum(course.curriculum));
        return needsLabel ? kindOf(course) : undefined;
    }
    const optionOf = (course: Course) => ({
        key: course.id,
        name: course.name,
        detail: detailOf(course),
        chosen: isChosen(course),
        toggle: () => toggle(course),
    });

    function offerDataOf(offer: MoveOffer): MoveOfferData {
        const matchOf = (course: Course) => ({
            key: course.id,
            name: course.name,
            detail: mixed ? kindOf(course) : undefined,
            choose: () => edit((now) => moveCourse(now, offer, course)),
        });
        return {
            title: offer.title,
            reason: offer.reason,
            matches: offer.matches.map(matchOf),
            search: (typed) => search(typed, MATCHES_SHOWN).map(matchOf),
        };
    }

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
        ...catalogue,
        schoolName: school?.name ?? '',
        yearGroup,
        onYearGroup: (year: number) => change({ yearGroup: year }),
        query,
        onQuery,
        searchHint,
        moveOffers: moveOffersOf(draft, offered, allowed).map(offerDataOf),
        areas: [
            { title: 'Also chosen', courses: others.map(optionOf) },
            ...listed,
        ]
            .filter(({ courses }) => courses.length > 0)
            .map((area) => ({ ...area, folds: area.title === FOLDED_AREA })),
        chosenNames: [...chosen.map(({ name }) => name), ...ownNames],
        own: {
            names: ownNames,
            onRename: (was, name) => edit((now) => renameOwn(now, was, name)),
            onRemove: (name) => edit((now) => removeOwn(now, name)),
        },
        onAddOwn(name: string) {
            // A copy of a listed course would keep the user off its board.
            const course = offered.find(
                (one) => subjectNameKey(one.name) === subjectNameKey(name)
            );
            const room = LIMITS.subjectsPerUser - chosen.length;
            if (!course) edit((now) => addOwn(now, name, room));
            else if (!isChosen(course)) toggle(course);
            else throw new Error(`You already have ${course.name}.`);
            onQuery('');
        },
        ...saving,
    };
}
