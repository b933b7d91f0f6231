import { expect, it } from '@jest/globals';
import type { LinkingOptions } from '@react-navigation/native';
import { APP_PATH, PAGE_ROOTS } from '@study-timer-friends/rules';

import api from '@/api/generated/openapi.json';
import { appLinking } from '@/routes/appAddresses';
import { signInLinking } from '@/routes/signInAddresses';
import { BLANK_DRAFT, type StudiesDraft } from '@/stores/studies/studiesDraft';

const ID = '0b9c6a3e-52f1-4c57-9d0e-7f3a1c2b4d5e';

const withDraft = (onboarded: boolean, answers: Partial<StudiesDraft> = {}) =>
    appLinking(onboarded, () => ({
        ...BLANK_DRAFT,
        ...answers,
        openedWith: BLANK_DRAFT,
    }));
const app = withDraft(true);

type Linking = Pick<LinkingOptions<object>, 'getStateFromPath'>;

/** The screens that an address opens, from the bottom up. */
const opened = (linking: Linking, address: string) =>
    linking.getStateFromPath!(address)!
        .routes.map(({ name, state }) => state?.routes[0]?.name ?? name)
        .join(' ');

it('keeps every screen under a path that no API route starts with', () => {
    expect(app.config?.path).toBe(APP_PATH);
    expect(signInLinking(true).config?.path).toBe(APP_PATH);
    const firstParts = Object.keys(api.paths).map(
        (path) => `/${path.split('/')[1]}`
    );
    expect(firstParts).toContain('/squads');
    expect(
        firstParts.filter(
            (part) => PAGE_ROOTS.includes(part) || part.includes('{')
        )
    ).toEqual([]);
});

it.each([
    ['/app', 'Focus'],
    ['/app/plan', 'Plan'],
    ['/app/exams/add', 'Focus Exams AddPapers'],
    ['/app/subjects/hsc-chemistry', 'Focus Exams Subject'],
    ['/app/years/2027/sticker', 'Progress Year YearSticker'],
    ['/app/add-study', 'Progress AddPastStudy'],
    ['/app/days/2028-02-29', 'Progress DayDetail'],
    [
        `/app/sessions/2027-05-05/${ID}/sticker`,
        'Progress SessionSummary ShareSticker',
    ],
    [`/app/squads/${ID}`, 'Squads SquadDetail'],
    ['/app/league/points', 'League WeekPoints'],
    ['/app/league/weeks/2026-W53', 'League PastWeeks WeekRecap'],
    ['/app/settings/privacy', 'Focus Settings Privacy'],
])('%s opens with a way back, and keeps its address', (address, screens) => {
    expect(opened(app, address)).toBe(screens);
    expect(app.getPathFromState!(app.getStateFromPath!(address)!)).toBe(
        address
    );
});

it.each([
    '/',
    '/app/exam',
    '/app/years/27',
    '/app/days/2027-02-29',
    '/app/days/2027-13-45',
    '/app/days/%E0%A4%A',
    '/app/add-study/tomorrow',
    '/app/squads/7',
    '/app/league/weeks/2027-W53',
    '/app/studies/subjects',
    '/app/code',
])('%s falls back to Focus', (address) => {
    expect(opened(app, address)).toBe('Focus');
});

it('reads and writes nothing that an address’s pattern does not name', () => {
    const params = { id: ID, localDate: '2027-05-05', note: 'Secret' };
    expect(
        app.getPathFromState!({ routes: [{ name: 'SessionSummary', params }] })
    ).toBe(`/app/sessions/2027-05-05/${ID}`);
    const state = app.getStateFromPath!('/app/add-study?date=never');
    expect(state?.routes.at(-1)?.params).toEqual({});
});

it('opens a step of sign-up only once those before it are done', () => {
    const school = { id: null, name: 'Ours', state: 'NSW' } as const;
    const answered = withDraft(false, { segment: 'highschool', school });
    expect(opened(answered, '/app/studies/subjects')).toBe(
        'AboutYou FindSchool PickSubjects'
    );
    expect(opened(withDraft(false), '/app/studies/subjects')).toBe('AboutYou');
    expect(opened(answered, '/app/settings')).toBe('AboutYou');
    expect(opened(signInLinking(true), '/app/code')).toBe('Welcome SignInCode');
    expect(opened(signInLinking(false), '/app/code')).toBe('Welcome');
    expect(opened(signInLinking(false), '/app/settings')).toBe('Welcome');
});
