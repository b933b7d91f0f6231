import { toIso } from '@study-timer-friends/rules';
import { Readable } from 'node:stream';
import { z } from 'zod';

import type { Routes } from '@/controllers/routes';
import { session } from '@/controllers/sessions';
import { activeTimer } from '@/controllers/timer';
import type { Account } from '@/services/account/accounts';
import { examsCalendar } from '@/services/account/export/calendar';
import { readEverything } from '@/services/account/export/everything';
import { marksCsv, sessionsCsv } from '@/services/account/export/spreadsheets';
import type { ServiceContext } from '@/services/context';

import { me } from './profile';

const EXPORTS_PER_MINUTE = 30;

/** The profile, the timer and the sessions are as their own routes give them. */
async function* accountJson(context: ServiceContext, { id }: Account) {
    const { profile, timer, sessions, lists } = await readEverything(
        context,
        id
    );
    const rest = {
        exportedAt: toIso(context.clock()),
        profile: me.encode(profile),
        timer: timer && activeTimer.encode(timer),
        ...lists,
    };
    yield `${JSON.stringify(rest).slice(0, -1)},"sessions":[`;
    let separator = '';
    for await (const page of sessions) {
        yield (
            separator +
            page.map((one) => JSON.stringify(session.encode(one))).join()
        );
        separator = ',';
    }
    yield ']}';
}

const FILES = [
    ['sessions.csv', 'exportSessions', 'text/csv', sessionsCsv],
    ['marks.csv', 'exportMarks', 'text/csv', marksCsv],
    ['account.json', 'exportAccount', 'application/json', accountJson],
    ['exams.ics', 'exportExams', 'text/calendar', examsCalendar],
] as const;

export const exportRoutes: Routes = async (app, { context }) => {
    const config = {
        allowSuspended: true,
        allowShutOut: true,
        rateLimit: { max: EXPORTS_PER_MINUTE },
    };
    for (const [name, operationId, type, contentOf] of FILES) {
        const response = {
            200: { content: { [type]: { schema: z.unknown() } } },
        };
        app.get(
            `/export/${name}`,
            { config, schema: { operationId, response } },
            async ({ caller }, reply) => {
                const content = Readable.from(await contentOf(context, caller));
                return reply
                    .type(`${type}; charset=utf-8`)
                    .header(
                        'content-disposition',
                        `attachment; filename="${name}"`
                    )
                    .send(content);
            }
        );
    }
};
