import { HOUR_MS, MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import type { Me } from '../mobile-app/api/generated/client';
import { midweekZone, SYDNEY } from './clock';
import { type ApiTarget, call, type Json } from './requests';
import { printedCode, type ServerProcess } from './serverProcess';

export const FIXED_CODE = '000000';
export const CHEMISTRY = 'hsc-chemistry';
export const PHYSICS = 'hsc-physics';
export const BIOLOGY = 'hsc-biology';

const YEAR_12 = {
    segment: 'highschool',
    schoolName: 'Sample High',
    schoolState: 'NSW',
    yearGroup: 12,
    subjectIds: [CHEMISTRY, PHYSICS],
};

export type Answers = Record<string, unknown>;

interface Login {
    email?: string;
    /** Reads the code that the server sent, unless that is the fixed one. */
    codeFor?(email: string): string | Promise<string>;
}

export type Account = Awaited<ReturnType<typeof signIn>>;

export async function signIn(
    api: ApiTarget,
    { email = `${randomUUID()}@example.com`, codeFor }: Login = {}
) {
    await call(api, 'POST /auth/request-code', undefined, { email });
    const code = (await codeFor?.(email)) ?? FIXED_CODE;
    const { token, userId, isNew } = await call<{
        token: string;
        userId: string;
        isNew: boolean;
    }>(api, 'POST /auth/verify', undefined, { email, code });
    const ask = <Reply = Json>(route: string, body?: object) =>
        call<Reply>(api, route, token, body);
    return { id: userId, email, token, isNew, ask };
}

export type Student = Awaited<ReturnType<typeof signUp>>;

let nicknamesGiven = 0;

/** A Year 12 student in Sydney, unless `answers` says otherwise. */
export async function signUp(
    api: ApiTarget,
    answers: Answers = {},
    login?: Login
) {
    const account = await signIn(api, login);
    const { ask } = account;
    const me = await ask<Me>('POST /me/onboarding', {
        ...(!answers.segment && YEAR_12),
        nickname: `Student ${(nicknamesGiven += 1)}`,
        timezone: SYDNEY,
        ...answers,
    });
    return {
        ...account,
        me,
        nickname: me.nickname!,
        subjectId: me.subjects[0]!.id,
        sessions: async () => (await ask('GET /sessions?limit=500')).items,
        division: () => ask('GET /league/division'),
    };
}

/** A university student of a server in its own process, on the real clock. */
export function enrol(server: ServerProcess, nickname: string) {
    return signUp(
        server.url,
        {
            segment: 'university',
            nickname,
            timezone: midweekZone(),
            universityId: 'unsw',
            units: ['Algebra'],
        },
        {
            email: `${nickname}@example.com`,
            codeFor: (email) => printedCode(server, email),
        }
    );
}

export function timedSession(
    subjectId: string,
    startedAt: number,
    minutes: number
) {
    return {
        id: randomUUID(),
        subjectId,
        source: 'timed',
        startedAt: toIso(startedAt),
        endedAt: toIso(startedAt + minutes * MINUTE_MS),
    };
}

export function newTimer(subjectId: string, startedAt: number) {
    return {
        id: randomUUID(),
        deviceId: 'phone',
        subjectId,
        startedAt: toIso(startedAt),
    };
}

/** Posts half an hour of study, which is worth five points. */
export async function studyHalfAnHour({ ask, subjectId }: Student) {
    const session = timedSession(subjectId, Date.now() - HOUR_MS, 30);
    await ask('POST /sessions', session);
}

/** `api` may be another server than the one that the student signed up on. */
export async function pointsOf(api: ApiTarget, { token }: Student) {
    return (await call<{ points: number }>(api, 'GET /league/division', token))
        .points;
}
