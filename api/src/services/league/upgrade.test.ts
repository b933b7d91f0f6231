import {
    mondayOfWeekKey,
    toIso,
    weekSettlesAt,
} from '@study-timer-friends/rules';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { MIGRATIONS } from '@/db/driver';

import { runSql } from '../../../test/database';
import { setUpApi, squadOf, universityStudent } from '../../../test/harness';

const api = setUpApi();

/** Runs some of a migration's statements again. */
async function replay(ending: string, wanted: RegExp) {
    const folder = MIGRATIONS.migrationsFolder;
    const file = readdirSync(folder).find((name) => name.endsWith(ending))!;
    const text = readFileSync(join(folder, file), 'utf8');
    for (const statement of text.split('--> statement-breakpoint')) {
        if (wanted.test(statement)) await runSql(api.database, statement);
    }
}

describe('a finished week that 0.1.0 scored', () => {
    /** That release gave 6 minutes for two sessions of 5 that were 1 s apart. */
    async function scoredAsBefore() {
        const mia = await universityStudent(api, 'monash');
        api.goTo('Mon+1 00:10');
        const { id } = await mia.study('Sun 23:58', 5);
        await mia.study('Sun 23:58', 5, {
            startedAt: toIso(api.at('Sun 23:58') + 1000),
            endedAt: toIso(api.at('Mon+1 00:03') + 1000),
        });
        const { weekKey } = (await mia.call('getLastWeek')).result!;
        for (const update of [
            'weekly_scores set minutes = 6, shared_minutes = 6',
            'subject_minutes set minutes = 6',
            'university_weeks set minutes = 6',
        ]) {
            await runSql(
                api.database,
                `update ${update} where week_key = '${weekKey}'`
            );
        }
        async function totals() {
            const rows = await runSql<{ minutes: number }>(
                api.database,
                ['weekly_scores', 'subject_minutes', 'university_weeks']
                    .map(
                        (table) =>
                            `select minutes from ${table} where week_key = '${weekKey}'`
                    )
                    .join(' union all ')
            );
            return rows.map(({ minutes }) => minutes);
        }
        return { mia, id, totals };
    }

    it('keeps its score through sharing switches, a note, and the next week', async () => {
        const { mia, id, totals } = await scoredAsBefore();
        await mia.call('updateMe', { shareLeaderboards: false });
        expect(await totals()).toEqual([6, 6, 0]);
        await mia.call('updateMe', { shareLeaderboards: true });
        await mia.call('updateSession', { id, note: 'Revised' });
        const next = await mia.study('Mon+1 00:00', 10);
        await runSql(
            api.database,
            `select void_session('${mia.id}', '${next.id}')`
        );
        expect((await mia.call('getLastWeek')).result?.points).toBe(1);
        expect(await totals()).toEqual([6, 6, 6]);
    });

    it('is recounted once one of its own sessions changes', async () => {
        const { mia, id, totals } = await scoredAsBefore();
        await mia.call('deleteSession', { id });
        expect(await totals()).toEqual([5, 5, 5]);
    });
});

it('keeps time that was voided before the upgrade uncounted', async () => {
    const cheat = await api.student();
    const { id } = await cheat.study('Tue 08:00', 60);
    await runSql(api.database, `select void_session('${cheat.id}', '${id}')`);
    await runSql(api.database, 'truncate voided_time');
    await replay('_fair_league.sql', /^\s*INSERT INTO voided_time/);
    await cheat.call('deleteSession', { id });
    await cheat.study('Tue 08:00', 90);
    expect((await cheat.division()).minutes).toBe(30);
});

it('removes the adds that a block made in 0.1.0 left waiting', async () => {
    const mia = await api.student();
    const [pest, friend] = [await api.student(), await api.student()];
    const stayed = await squadOf(pest, mia);
    const [own, friends] = [await squadOf(pest), await squadOf(friend, pest)];
    const { nickname } = mia;
    await pest.call('addSquadMember', { id: own.id, nickname });
    await friend.call('addSquadMember', { id: friends.id, nickname });
    await runSql(
        api.database,
        `insert into blocks (blocker_id, blocked_id, at)
            values ('${mia.id}', '${pest.id}', now())`
    );
    await replay('_people_safety.sql', /DELETE FROM memberships/);
    const { items } = await mia.call('listSquads');
    expect(items.map(({ id }) => id)).toEqual([stayed.id, friends.id]);
});

it.each([
    ['australia/perth', 'Australia/Perth'],
    ['Nowhere/Known', 'Etc/GMT+12'],
])(
    'keeps a division from before bands, which closes by a member in %s',
    async (zone, takenAs) => {
        const [mia, far] = [await api.student(), await api.student()];
        const { weekKey } = await mia.study('Tue 08:00', 60);
        await far.study('Tue 08:00', 30);
        await runSql(
            api.database,
            `truncate divisions; update users set timezone = '${zone}' where id = '${far.id}'`
        );
        await replay('_fair_divisions.sql', /INSERT INTO divisions/);

        await (await api.student()).study('Tue 08:00', 90);
        api.goTo('Mon+1 09:00');
        expect((await mia.call('getLastWeek')).result).toMatchObject({
            weekKey,
            rank: 2,
            size: 3,
            closesAt: toIso(weekSettlesAt(mondayOfWeekKey(weekKey), takenAs)),
        });
    }
);
