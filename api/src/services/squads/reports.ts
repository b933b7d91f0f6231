import { MINUTE_MS } from '@study-timer-friends/rules';
import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@/errors';
import * as signInRows from '@/repositories/account/signIn';
import * as userRows from '@/repositories/account/users';
import * as addRows from '@/repositories/squads/adds';
import * as safetyRows from '@/repositories/squads/safety';
import * as squadRows from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';

import { withPair } from './safety';

/** Room for several reports' worth of text. */
const LONGEST_REPORT = 4000;
const MOST_NAMES = 100;
const ALERT_GAP_MS = 10 * MINUTE_MS;

const distinct = (...names: (string | null | undefined)[]) =>
    [...new Set(names)].filter((name) => name != null).slice(0, MOST_NAMES);

/** The names that the reporter may have read, before they can be changed. */
async function evidenceAgainst(
    { database }: ServiceContext,
    reporterId: string,
    reportedId: string
) {
    const user = await userRows.find(database, reportedId);
    const blocked = await safetyRows.listBlocked(database, reporterId);
    const adds = await addRows.listBetween(database, reportedId, reporterId);
    const squads = await squadRows.listSharedOrNamed(
        database,
        reporterId,
        reportedId
    );
    return {
        nicknames: distinct(
            ...adds.map(({ nickname }) => nickname),
            blocked.find(({ userId }) => userId === reportedId)?.nickname,
            user?.nickname
        ),
        squadNames: distinct(
            ...adds.map(({ squadName }) => squadName),
            ...squads.map(({ name }) => name)
        ),
    };
}

/** A pair has one open report. A further one adds its words and its evidence to that. */
export function report(
    context: ServiceContext,
    reporterId: string,
    {
        userId: reportedId,
        reason,
        text,
    }: { userId: string } & Pick<safetyRows.NewReport, 'reason' | 'text'>
) {
    const { database, clock } = context;
    return withPair(context, reporterId, reportedId, async () => {
        const evidence = await evidenceAgainst(context, reporterId, reportedId);
        const open = await safetyRows.findOpenReport(
            database,
            reporterId,
            reportedId
        );
        if (!open) {
            return safetyRows.insertReport(database, {
                reporterId,
                reportedId,
                reason,
                text: text || null,
                at: clock(),
                ...evidence,
            });
        }

        const entry = `[${reason}] ${text ?? ''}`.trim();
        const isRepeat = `[${open.reason}] ${open.text ?? ''}`.includes(entry);
        const amended = {
            text: isRepeat ? open.text : distinct(open.text, entry).join('\n'),
            nicknames: distinct(...open.nicknames, ...evidence.nicknames),
            squadNames: distinct(...open.squadNames, ...evidence.squadNames),
        };
        if ((amended.text?.length ?? 0) > LONGEST_REPORT)
            throw new Refusal('already_reported');
        if (!isDeepStrictEqual({ ...open, ...amended }, open))
            await safetyRows.amendReport(database, open.id, amended);
    });
}

/** Tells the operator that reports are waiting, with nothing of what they say. */
export async function alertOperator({
    database,
    clock,
    codeSender,
    contactEmail,
}: ServiceContext) {
    if (!contactEmail || !(await safetyRows.hasUnalerted(database))) return;
    // In the database, so that several processes send one mail between them.
    const now = clock();
    const turn = {
        key: 'report-alert',
        now,
        endsAt: now + ALERT_GAP_MS,
        limit: 1,
    };
    if (!(await signInRows.countCall(database, turn))) return;

    const ids = await safetyRows.markAlerted(database);
    const line = `Reports waiting for a moderator: ${await safetyRows.countOpen(database)}. In the console, run: select * from open_reports;`;
    if (await codeSender.alert(contactEmail, line))
        await safetyRows.unmarkAlerted(database, ids);
}
