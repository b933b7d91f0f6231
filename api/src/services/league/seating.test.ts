import { weekKeyAt } from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { times } from '../../../test/client';
import { runSql } from '../../../test/database';
import { setUpApi, type Student, SYDNEY } from '../../../test/harness';
import { studentsWith } from '../../../test/league';
import { joinDivision } from './seating';

const api = setUpApi();

const many = (count: number, minutes: number) =>
    Array<number>(count).fill(minutes);

const matesOf = async (student: Student) =>
    (await student.division()).items.map(({ userId }) => userId);

async function studyAgain(students: Student[], week = 1) {
    api.goTo(`Wed+${week} 12:00`);
    await times(students.length, (index) =>
        students[index]!.study(`Tue+${week} 08:00`, 30)
    );
}

it('keeps five friends together, whatever their hours', async () => {
    const friends = await studentsWith(api, 10, 60, 200, 300, 360);
    expect(await matesOf(friends[0])).toHaveLength(5);
    await studyAgain(friends);
    expect(await matesOf(friends[0])).toHaveLength(5);
});

it('seats each with last week’s tier, by the minutes that placed them', async () => {
    const students = await studentsWith(api, ...many(25, 60), ...many(26, 240));
    const [light, keen] = [students.slice(0, 25), students.slice(25)];
    const [deleter, absentee] = keen.splice(0, 2) as [Student, Student];
    const newcomer = await api.student();
    api.goTo('Mon+1 12:00');
    const [session] = (await deleter.call('listSessions')).items;
    await deleter.call('deleteSession', { id: session!.id });

    await studyAgain([...light, ...keen, deleter, newcomer]);
    const idsOf = (some: Student[]) => some.map(({ id }) => id).sort();
    expect((await matesOf(deleter)).sort()).toEqual(idsOf([...keen, deleter]));
    expect((await matesOf(newcomer)).sort()).toEqual(
        idsOf([...light, newcomer])
    );

    await times(keen.length, (index) => keen[index]!.study('Tue+1 12:00', 240));
    await studyAgain([light[0]!, keen[0]!, absentee], 2);
    expect((await matesOf(absentee)).sort()).toEqual(
        idsOf([keen[0]!, absentee])
    );
});

it('leaves no last division of a few, when more or fewer come, all at once', async () => {
    const students = await studentsWith(api, ...many(60, 60));
    const sizesOf = async (some: Student[]) =>
        new Set(
            await times(
                some.length,
                async (index) => (await matesOf(some[index]!)).length
            )
        );
    const grown = [...students, await api.student(), await api.student()];
    await studyAgain(grown);
    expect(await sizesOf(grown)).toEqual(new Set([20, 21]));

    const fewer = students.slice(0, 48);
    await studyAgain(fewer, 2);
    expect(await sizesOf(fewer)).toEqual(new Set([16]));
});

/** Seeded draws from the standard normal. */
function normals(count: number, seed: number): number[] {
    const uniform = fc
        .sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })), {
            seed,
            numRuns: 2 * count,
        })
        .map((draw) => draw / 2 ** 30);
    return Array.from(
        { length: count },
        (_, at) =>
            Math.sqrt(-2 * Math.log(uniform[2 * at]!)) *
            Math.cos(2 * Math.PI * uniform[2 * at + 1]!)
    );
}

it('in a school of 1,200 over ten weeks, puts third place within reach', async () => {
    const accounts = await runSql<Account & Record<string, unknown>>(
        api.database,
        `insert into users (email, segment, timezone, created_at)
        select n || '@model.example', 'friends', '${SYDNEY}', now() from generate_series(1, 1200) n
        returning id, segment, timezone, university_id as "universityId"`
    );
    const usualHours = normals(accounts.length, 1).map(
        (z) => 5 * Math.exp(0.9 * z)
    );
    const context = {
        database: api.database,
        clock: () => api.now,
    } as ServiceContext;
    const gaps: number[] = [];
    const medallists = new Set<string>();

    for (let week = 0; week < 10; week += 1) {
        api.goTo(`Wed+${week} 12:00`);
        const weekKey = weekKeyAt(api.now, SYDNEY);
        const [swings, arrivals] = [
            normals(1200, 10 + week),
            normals(1200, 30 + week),
        ];
        const studied = accounts.map((account, at) => ({
            account,
            arrival: arrivals[at]!,
            minutes: Math.round(
                60 * usualHours[at]! * Math.exp(0.35 * swings[at]!)
            ),
        }));
        for (const { account } of studied.sort(
            (a, b) => a.arrival - b.arrival
        )) {
            await api.database.transaction(() =>
                joinDivision(context, account, weekKey)
            );
        }
        const values = studied.map(
            ({ account, minutes }) => `('${account.id}'::uuid, ${minutes})`
        );
        await runSql(
            api.database,
            `update weekly_scores set minutes = studied.minutes
            from (values ${values}) studied (id, minutes)
            where user_id = studied.id and week_key = '${weekKey}'`
        );
        const seats = await runSql<{ id: string; gap: number; size: number }>(
            api.database,
            `select user_id as id, count(*) over division::int as size,
                greatest(0, nth_value(minutes, 3) over division - minutes) as gap
            from weekly_scores where week_key = '${weekKey}'
            window division as (partition by division order by minutes desc
                rows between unbounded preceding and unbounded following)`
        );
        expect(seats.filter(({ size }) => size < 15 || size > 30)).toEqual([]);
        if (week === 0) continue;
        gaps.push(...seats.map(({ gap }) => gap / 60));
        seats.forEach(({ id, gap }) => gap === 0 && medallists.add(id));
    }

    const lighter = accounts.filter((_, at) => usualHours[at]! < 5);
    const share =
        lighter.filter(({ id }) => medallists.has(id)).length / lighter.length;
    const medianGap = gaps.sort((a, b) => a - b)[gaps.length >> 1];

    expect(medianGap).toBeLessThan(4.5);
    expect(share).toBeGreaterThan(0.35);
}, 300_000);
