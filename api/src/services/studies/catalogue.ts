import { createSearch } from '@study-timer-friends/rules';
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '@/db/database';
import { createCatalogueRepository } from '@/repositories/studies/catalogue';

import { creditsFor } from './lists/credits';
import { type CourseChoice, isOffered } from './lists/curricula';
import { type CatalogueSchool, readShippedLists } from './lists/shippedLists';
import { findSuccessors } from './lists/successors';

const SCHOOLS_SHOWN = 20;

/** Few schools close between exports, so more than this means a partial file. */
const usualRemovals = (listed: number) => Math.max(10, listed * 0.05);

export class LargeRemovalError extends Error {}

export type CatalogueService = ReturnType<typeof createCatalogueService>;

function describeSchool({ id, name, suburb, state }: CatalogueSchool) {
    return { id, name, suburb, state };
}

const isFromLastImport = (school: { listed: boolean; source: string }) =>
    school.listed && school.source === 'acara';

/** Whether each row is stored with these values, whatever other columns it has. */
function areAmong(rows: { id: string }[], stored: { id: string }[]) {
    const byId = new Map(stored.map((row) => [row.id, row]));
    return rows.every((row) => {
        const found = byId.get(row.id);
        return isDeepStrictEqual({ ...found, ...row }, found);
    });
}

export function createCatalogueService(database: Database) {
    const stored = createCatalogueRepository(database);
    const { starterSchools, universities, courses, papers } =
        readShippedLists();
    const universitySearch = createSearch(universities, (one) => ({
        names: [one.name, one.shortName, ...one.aliases],
        localities: [one.state],
    }));

    const listedSchools = async () =>
        (await stored.allSchools()).filter((one) => one.listed);

    async function indexSchools() {
        const listed = await listedSchools();
        return createSearch(listed, ({ name, suburb, state, localities }) => ({
            names: [name],
            localities: [suburb, state, ...localities],
        }));
    }

    let indexed: {
        version?: string;
        search: ReturnType<typeof indexSchools>;
    } | null = null;

    /** Another process may import a list at any time, so each search checks. */
    async function currentSchoolSearch() {
        const version = await stored.schoolsVersion();
        if (!indexed || indexed.version !== version) {
            const search = indexSchools().catch((error) => {
                indexed = null;
                throw error;
            });
            indexed = { version, search };
        }
        return indexed.search;
    }

    return {
        /** Stores the shipped lists that differ. The starter schools stand until an import. */
        seed(): Promise<void> {
            return database.transaction(async () => {
                await stored.lock();
                if (!areAmong(universities, await stored.allUniversities()))
                    await stored.saveUniversities(universities);
                if (!areAmong(courses, await stored.allCourses()))
                    await stored.saveCourses(courses);
                if (await stored.hasImportedSchools()) return;
                const listed = await listedSchools();
                const isCurrent =
                    listed.length === starterSchools.length &&
                    areAmong(starterSchools, listed);
                if (!isCurrent)
                    await stored.listOnly(starterSchools, 'starter');
            });
        },

        /** A subject with none may still have an exam. */
        papersOf: (id: string) =>
            papers.filter(({ subjectId }) => subjectId === id),

        /** Replaces the schools in search, all at once or not at all. */
        importSchools(
            list: CatalogueSchool[],
            { allowLargeRemoval = false } = {}
        ) {
            return database.transaction(async () => {
                await stored.lock();
                const ids = new Set(list.map(({ id }) => id));
                const before = await stored.allSchools();
                const absent = before.filter(({ id }) => !ids.has(id));
                const imported = before.filter(isFromLastImport).length;
                const unlisted = absent.filter(isFromLastImport).length;
                if (unlisted > usualRemovals(imported) && !allowLargeRemoval) {
                    throw new LargeRemovalError(
                        `This file lacks ${unlisted} of the ${imported} schools of the last import, so it may be cut short or filtered.`
                    );
                }
                await stored.listOnly(list, 'acara');
                for (const { id, replacedBy } of findSuccessors(absent, list)) {
                    await stored.setSuccessor(id, replacedBy);
                }
                return {
                    listed: list.length,
                    added: list.length - (before.length - absent.length),
                    unlisted,
                };
            });
        },

        async searchSchools(query: string) {
            if (!query.trim()) return [];
            const search = await currentSchoolSearch();
            return search(query, SCHOOLS_SHOWN).map(describeSchool);
        },

        /** A school that an import replaced answers as its replacement. */
        async findSchool(id: string) {
            const asked = await stored.findSchool(id);
            const school = asked?.replacedBy
                ? await stored.findSchool(asked.replacedBy)
                : asked;
            return school ? describeSchool(school) : null;
        },

        async searchUniversities(query: string) {
            return universitySearch(query, universities.length).map(
                ({ id, name, shortName }) => ({ id, name, shortName })
            );
        },

        async subjectsFor(choice: CourseChoice) {
            return courses
                .filter((course) => isOffered(course, choice))
                .map(({ minYear, maxYear, ...subject }) => subject);
        },

        async credits() {
            return creditsFor(await stored.hasImportedSchools());
        },
    };
}
