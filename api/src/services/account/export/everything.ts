import { toIso } from '@study-timer-friends/rules';

import * as ownRows from '@/repositories/account/ownRows';
import * as profiles from '@/services/account/profiles';
import type { ServiceContext } from '@/services/context';
import * as exams from '@/services/exams/exams';
import * as practice from '@/services/exams/practice';
import { scoreOf } from '@/services/league/league';
import { listBlocks } from '@/services/squads/safety';
import * as timers from '@/services/timer/timers';

import { sessionPages } from './sessionPages';

const withIsoTime = <Row extends { at: number }>(row: Row) => ({
    ...row,
    at: toIso(row.at),
});

/** All that is the user's. Its sessions come a page at a time. */
export async function readEverything(context: ServiceContext, userId: string) {
    const { database } = context;
    const weeks = await ownRows.listWeeks(database, userId);
    const squads = await ownRows.listSquads(database, userId);
    return {
        profile: await profiles.read(context, userId),
        timer: (await timers.read(context, userId, {})).timer,
        sessions: sessionPages(context, userId),
        lists: {
            exams: (await exams.list(context, userId)).items,
            practicePapers: (await practice.list(context, userId, null)).items,
            tasks: await ownRows.listTasks(database, userId),
            weeks: weeks.map((week) => ({ ...week, ...scoreOf(week.minutes) })),
            squads: squads.map((squad) => ({
                ...squad,
                joinedAt: toIso(squad.joinedAt),
            })),
            cheers: (await ownRows.listCheers(database, userId)).map(
                withIsoTime
            ),
            blocks: (await listBlocks(context, userId)).items,
            reports: (await ownRows.listReportsMade(database, userId)).map(
                withIsoTime
            ),
        },
    };
}
