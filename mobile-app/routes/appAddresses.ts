import {
    addDays,
    mondayOfWeekKey,
    monthOf,
    weekKeyOf,
} from '@study-timer-friends/rules';

import type { StoredDraft, StudiesDraft } from '@/stores/studies/studiesDraft';

import { type Destination, linkingFor, type Routes } from './linking';
import type { AppParams, TabParams } from './params';

type Tab = keyof TabParams;
type Screen = Exclude<keyof AppParams, 'Tabs'>;

const TABS: Record<Tab, string> = {
    Focus: '',
    Plan: 'plan',
    Progress: 'progress/:month?',
    Squads: 'squads',
    League: 'league',
};

/** `over` is where the back arrow leads when the user opens the address directly. */
const SCREENS: Record<Screen, { path: string; over: Screen | Tab }> = {
    Exams: { path: 'exams', over: 'Focus' },
    AddPapers: { path: 'exams/add/:subjectId?', over: 'Exams' },
    Subject: { path: 'subjects/:subjectId', over: 'Exams' },
    Year: { path: 'years/:year', over: 'Progress' },
    YearSticker: { path: 'years/:year/sticker', over: 'Year' },
    DayDetail: { path: 'days/:date', over: 'Progress' },
    AddPastStudy: { path: 'add-study/:date?', over: 'Progress' },
    SessionSummary: { path: 'sessions/:localDate/:id', over: 'Progress' },
    ShareSticker: {
        path: 'sessions/:localDate/:id/sticker',
        over: 'SessionSummary',
    },
    SquadDetail: { path: 'squads/:id', over: 'Squads' },
    WeekPoints: { path: 'league/points/:weekKey?', over: 'League' },
    PastWeeks: { path: 'league/weeks', over: 'League' },
    WeekRecap: { path: 'league/weeks/:weekKey', over: 'PastWeeks' },
    Settings: { path: 'settings', over: 'Focus' },
    Blocked: { path: 'settings/blocked', over: 'Settings' },
    Privacy: { path: 'settings/privacy', over: 'Settings' },
    Sync: { path: 'settings/sync', over: 'Settings' },
    Log: { path: 'settings/log', over: 'Settings' },
    Credits: { path: 'settings/credits', over: 'Settings' },
    AboutYou: { path: 'studies', over: 'Settings' },
    FindSchool: { path: 'studies/school', over: 'AboutYou' },
    PickSubjects: { path: 'studies/subjects', over: 'FindSchool' },
    FindUniversity: { path: 'studies/university', over: 'AboutYou' },
    NameUnits: { path: 'studies/units', over: 'FindUniversity' },
};

const isDate = (text: string) =>
    /^20\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text;

const PARAM_CHECKS: Record<string, (text: string) => boolean> = {
    date: isDate,
    localDate: isDate,
    month: (text) => isDate(`${text}-01`),
    year: (text) => /^20\d\d$/.test(text),
    subjectId: (text) => /^[\w-]{1,200}$/.test(text),
    id: (text) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text),
    weekKey: (text) =>
        /^20\d\d-W\d\d$/.test(text) &&
        weekKeyOf(mondayOfWeekKey(text)) === text,
};

/** A step of the user's studies opens only once the steps before it are answered. */
const STEP_CHECKS: Partial<Record<string, (draft: StudiesDraft) => boolean>> = {
    AboutYou: () => true,
    FindSchool: ({ segment }) => segment === 'highschool',
    PickSubjects: ({ segment, school }) => segment === 'highschool' && !!school,
    FindUniversity: ({ segment }) => segment === 'university',
    NameUnits: ({ segment, university }) =>
        segment === 'friends' || (segment === 'university' && !!university),
};

const isScreen = (name: string): name is Screen => name in SCREENS;

function canOpen(
    destination: Destination,
    onboarded: boolean,
    draft: StoredDraft
) {
    const isAnswered = STEP_CHECKS[destination.name];
    if (isAnswered) {
        // Once the user is onboarded, only Settings fills the draft in.
        const isFilled = !onboarded || draft.openedWith.segment !== null;
        return isFilled && isAnswered(draft);
    }
    return (
        onboarded &&
        Object.entries(destination.params ?? {}).every(
            ([param, text]) => text === undefined || PARAM_CHECKS[param]?.(text)
        )
    );
}

/** Progress shows the month that the address names, or that of the day over it. */
function tabFor({ name, params }: Destination) {
    const date = params?.month ?? params?.date ?? params?.localDate;
    return name === 'Progress' && date
        ? { name, params: { month: monthOf(date) } }
        : { name };
}

function stackTo({
    name,
    params,
}: Destination): (Destination & Routes[number])[] {
    if (!isScreen(name))
        return [
            { name: 'Tabs', state: { routes: [tabFor({ name, params })] } },
        ];
    const { path, over } = SCREENS[name];
    return [
        ...stackTo({ name: over, params }),
        path.includes(':') ? { name, params: params ?? {} } : { name },
    ];
}

/** Onboarding's steps, up to the one where it was left. */
export const stackToResume = (draft: StoredDraft) =>
    stackTo({ name: draft.step }).filter((one) => canOpen(one, false, draft));

const screens = {
    Tabs: { screens: TABS },
    ...Object.fromEntries(
        Object.entries(SCREENS).map(([name, { path }]) => [name, path])
    ),
};

export function appLinking(onboarded: boolean, readDraft: () => StoredDraft) {
    const home = { name: onboarded ? 'Focus' : 'AboutYou' };
    return linkingFor<AppParams>(screens, (destination) => {
        const opens = (one: Destination) =>
            canOpen(one, onboarded, readDraft());
        return stackTo(
            destination && opens(destination) ? destination : home
        ).filter(opens);
    });
}
