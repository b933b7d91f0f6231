import { eq, sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { Database } from '@/db/database';
import { schools, subjects, universities } from '@/db/schema';

import { CHEMISTRY } from '../../../../testing/students';
import { onPostgres, openTestDatabase } from '../../../test/database';
import { type CatalogueService, createCatalogueService } from './catalogue';
import type { CourseChoice } from './lists/curricula';
import { readSchoolList } from './lists/schoolList';
import type { CatalogueSchool } from './lists/shippedLists';

const FULL_LIST = fileURLToPath(
    new URL(
        '../../../../../shared/catalogue/acara/australian-schools-list.xlsx',
        import.meta.url
    )
);
const WORKED_SEARCHES = [
    ['Saint Joseph’s hunters hill', "St Joseph's College"],
    ['mt waverley', 'Mount Waverley Secondary College'],
    ['sydney girls', 'Sydney Girls High School'],
    ['melborne high', 'Melbourne High School'],
    ['james ruse', 'James Ruse Agricultural High School'],
];
const STARTER_ID = 'starter-nsw-james-ruse-agricultural-high-school';

let database: Database;
let discard: () => Promise<void>;
let catalogue: CatalogueService;
beforeAll(async () => {
    ({ database, discard } = await openTestDatabase());
    catalogue = createCatalogueService(database);
    await Promise.all([catalogue.seed(), catalogue.seed()]);
});
afterAll(() => discard());

const firstFor = async (query: string) =>
    (await catalogue.searchSchools(query))[0];
const creditsAcara = async () =>
    (await catalogue.credits()).some(({ text }) => text.includes('CC BY'));

describe('a fresh catalogue', () => {
    it.each(WORKED_SEARCHES)('finds "%s"', async (query, name) => {
        expect(await firstFor(query)).toMatchObject({ name });
    });

    it('finds universities by what students call them', async () => {
        expect(await catalogue.searchUniversities('')).toHaveLength(42);
        expect((await catalogue.searchUniversities('melb uni'))[0]).toEqual({
            id: 'unimelb',
            name: 'University of Melbourne',
            shortName: 'UniMelb',
        });
    });

    it.each<[CourseChoice, string[]]>([
        [{ state: 'NSW', yearGroup: 12 }, ['HSC']],
        [{ state: 'NT', yearGroup: 11, ib: true }, ['IB', 'SACE']],
        [{ state: 'VIC', yearGroup: 10 }, ['AC', 'ELECTIVE']],
        [
            { state: 'VIC', yearGroup: 10, senior: true },
            ['AC', 'ELECTIVE', 'VCE'],
        ],
        [
            { state: 'QLD', yearGroup: 8, senior: true, ib: true },
            ['AC', 'ELECTIVE'],
        ],
    ])('offers %j the subjects of %j', async (choice, curricula) => {
        const subjects = await catalogue.subjectsFor(choice);
        const offered = new Set(subjects.map((one) => one.curriculum));
        expect([...offered].sort()).toEqual(curricula);
    });

    it('does not credit a list that it does not have', async () => {
        expect(await creditsAcara()).toBe(false);
    });
});

describe('a later start', () => {
    const TABLES = [schools, subjects, universities];
    const contents = () =>
        Promise.all(
            TABLES.map((table) =>
                database.sql.select().from(table).orderBy(table.id)
            )
        );

    it('rewrites no row when the shipped lists are the same', async () => {
        const writers = () =>
            Promise.all(
                TABLES.map((table) =>
                    database.sql
                        .selectDistinct({ transaction: sql`xmin::text` })
                        .from(table)
                )
            );
        const before = await writers();
        await catalogue.seed();
        expect(await writers()).toEqual(before);
    });

    it('stores a row that is new, renamed or has other aliases', async () => {
        const shipped = await contents();
        await database.sql.update(universities).set({ aliases: [] });
        await database.sql.delete(subjects).where(eq(subjects.id, CHEMISTRY));
        await database.sql
            .update(schools)
            .set({ name: 'Earlier Name' })
            .where(eq(schools.id, STARTER_ID));
        await catalogue.seed();
        expect(await contents()).toEqual(shipped);
    });

    it('unlists a starter school that is no longer shipped', async () => {
        const dropped = { id: 'starter-dropped', name: 'Zygote Academy' };
        await database.sql.insert(schools).values({
            ...dropped,
            suburb: 'Oldtown',
            state: 'NSW',
            source: 'starter',
        });
        await catalogue.seed();
        const restarted = createCatalogueService(database);
        expect(await restarted.searchSchools('zygote')).toEqual([]);
        expect(await restarted.findSchool(dropped.id)).toMatchObject(dropped);
        await database.sql.delete(schools).where(eq(schools.id, dropped.id));
    });
});

describe('an import by another process', () => {
    const school = (
        id: string,
        name: string,
        suburb: string
    ): CatalogueSchool => ({ id, name, suburb, state: 'NSW', localities: [] });
    const ruse = school(
        '1',
        'James Ruse Agricultural High School',
        'Carlingford'
    );
    const importing = (list: CatalogueSchool[]) =>
        createCatalogueService(database).importSchools(list);

    it('replaces the starter list in search, also after a restart', async () => {
        await importing([ruse, school('2', 'Example College', 'Oldtown')]);
        await catalogue.seed();
        expect(await catalogue.searchSchools('james ruse')).toMatchObject([
            { id: '1' },
        ]);
        expect(await firstFor('abbotsleigh')).toBeUndefined();
        expect(await creditsAcara()).toBe(true);
    });

    it('leaves every student the user’s school', async () => {
        expect(await catalogue.findSchool(STARTER_ID)).toMatchObject({
            id: '1',
        });
        expect(
            await catalogue.findSchool('starter-nsw-abbotsleigh')
        ).toMatchObject({ name: 'Abbotsleigh' });
        expect(await catalogue.findSchool('unknown')).toBeNull();
    });

    it('updates in place the next time', async () => {
        const result = await importing([
            school('2', 'Renamed College', 'Oldtown'),
        ]);
        expect(result).toEqual({ listed: 1, added: 0, unlisted: 1 });
        expect(await firstFor('renamed')).toMatchObject({ id: '2' });
        expect(await firstFor('james ruse')).toBeUndefined();
        expect(await catalogue.findSchool('1')).toMatchObject({
            name: ruse.name,
        });
    });

    it('changes nothing if it fails part way', async () => {
        await expect(importing([ruse, ruse])).rejects.toThrow();
        expect(await firstFor('renamed')).toMatchObject({ id: '2' });
    });

    it('removes a few schools, and many only when asked to', async () => {
        const list = Array.from({ length: 400 }, (_, at) =>
            school(
                `${100 + at}`,
                at === 300 ? 'Later College' : 'Other',
                'Oldtown'
            )
        );
        await importing(list);
        expect(await importing(list.slice(0, 380))).toMatchObject({
            unlisted: 20,
        });
        const cut = list.slice(0, 200);
        await expect(importing(cut)).rejects.toThrow('lacks 180 of the 380');
        expect(await firstFor('later')).toMatchObject({ id: '400' });
        await catalogue.importSchools([ruse], { allowLargeRemoval: true });
        expect(await firstFor('later')).toBeUndefined();
    });
});

describe.skipIf(!existsSync(FULL_LIST))(
    "ACARA's list (skipped unless it is in ../shared/catalogue/acara)",
    () => {
        let schools: CatalogueSchool[];
        beforeAll(async () => {
            schools = await readSchoolList(FULL_LIST);
            await catalogue.importSchools(schools);
        });

        it('folds to its secondary schools', () => {
            expect(schools).toHaveLength(3512);
        });

        it.each(WORKED_SEARCHES)('finds "%s"', async (query, name) => {
            expect(await firstFor(query)).toMatchObject({ name });
        });

        it('has a successor for each starter school', async () => {
            const { rows } = await database.sql.execute(
                "select name from schools where source = 'starter' and replaced_by is null"
            );
            expect(rows).toEqual([]);
        });

        const dropLetter = (name: string) =>
            name.replace(/(\w{3})\w(\w\w)/, '$1$2');
        const reversed = (name: string) => name.split(' ').reverse().join(' ');
        const opening = (name: string) => name.split(' ').slice(0, 2).join(' ');
        // Ranking is the same code on either database.
        it
            .skipIf(onPostgres)
            .each<[string, (school: CatalogueSchool) => string]>([
                ['its name and suburb', (s) => `${s.name} ${s.suburb}`],
                ['a typo', (s) => `${dropLetter(s.name)} ${s.suburb}`],
                [
                    'its words reversed',
                    (s) => `${s.suburb} ${reversed(s.name)}`,
                ],
                [
                    'two words and its suburb',
                    (s) => `${opening(s.name)} ${s.suburb}`,
                ],
                ['an extra word', (s) => `${s.name} ${s.suburb} australia`],
            ])('puts 19 schools in 20 first, given %s', async (_, queryFor) => {
            const sample = schools.filter((_, at) => at % 17 === 0);
            let first = 0;
            for (const school of sample) {
                if ((await firstFor(queryFor(school)))?.id === school.id)
                    first++;
            }
            expect(first / sample.length).toBeGreaterThan(0.95);
        });
    }
);
