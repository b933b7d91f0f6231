import {
    HOUR_MS,
    MINUTE_MS,
    toIso,
    weekKeyAt,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import type { ServerProcess } from './serverProcess';

/** How far back from now a session is sure to lie in the current week. */
export const COUNTABLE_MIN = 12 * 60;

/**
 * The real server reads the real clock. These zones are 26 hours apart, so
 * whenever a run starts, Monday 00:00 is far off in at least one.
 */
export function midweekZone(now = Date.now()): string {
    return ['Pacific/Kiritimati', 'Etc/GMT+12'].find(
        (zone) =>
            weekKeyAt(now - COUNTABLE_MIN * MINUTE_MS - HOUR_MS, zone) ===
            weekKeyAt(now + HOUR_MS, zone)
    )!;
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

/** `route` is like `POST /sessions`. Resolves for any status. */
export function send(
    url: string,
    route: string,
    token?: string,
    body?: object
) {
    const [method, path] = route.split(' ');
    return fetch(url + path, {
        method,
        headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
    });
}

/** As `send`, but returns the reply's JSON, and throws unless it is a success. */
export async function call<Reply>(...request: Parameters<typeof send>) {
    const reply = await send(...request);
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${request[1]}: ${reply.status} ${text}`);
    return JSON.parse(text || 'null') as Reply;
}

export function printedCode(server: ServerProcess, email: string) {
    return server.waitFor(new RegExp(`code for ${email}: (\\d{6})`));
}

export type Student = Awaited<ReturnType<typeof enrol>>;

/** Signs a new university student up, with the code that the server prints. */
export async function enrol(server: ServerProcess, nickname: string) {
    const { url } = server;
    const email = `${nickname}@example.com`;
    await call(url, 'POST /auth/request-code', undefined, { email });
    const code = await printedCode(server, email);
    const { token } = await call<{ token: string }>(
        url,
        'POST /auth/verify',
        undefined,
        { email, code }
    );
    const me = await call<{ id: string; subjects: { id: string }[] }>(
        url,
        'POST /me/onboarding',
        token,
        {
            segment: 'university',
            nickname,
            timezone: midweekZone(),
            universityId: 'unsw',
            units: ['Algebra'],
        }
    );
    return { id: me.id, token, subjectId: me.subjects[0]!.id };
}

/** Posts half an hour of study, which is worth five points. */
export async function studyHalfAnHour(url: string, student: Student) {
    const session = timedSession(student.subjectId, Date.now() - HOUR_MS, 30);
    await call(url, 'POST /sessions', student.token, session);
}

export async function pointsOf(url: string, { token }: Student) {
    return (await call<{ points: number }>(url, 'GET /league/division', token))
        .points;
}
