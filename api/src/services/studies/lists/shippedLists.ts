import { STATES } from '@study-timer-friends/rules';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

import { shippedFile } from '@/db/shippedFile';

const barSeparated = z
    .string()
    .transform((cell) => cell.split('|').filter(Boolean));

const starterSchool = z
    .object({
        id: z.string(),
        name: z.string(),
        suburb: z.string(),
        state: z.enum(STATES),
    })
    .transform((row) => ({ ...row, localities: [] as string[] }));

const university = z
    .object({
        id: z.string(),
        name: z.string(),
        short_name: z.string(),
        state: z.enum(STATES),
        aliases: barSeparated,
    })
    .transform(({ short_name, ...row }) => ({ ...row, shortName: short_name }));

const course = z
    .object({
        id: z.string(),
        name: z.string(),
        curriculum: z.string(),
        learning_area: z.string(),
        min_year: z.coerce.number(),
        max_year: z.coerce.number(),
        aliases: barSeparated,
    })
    .transform(({ learning_area, min_year, max_year, ...row }) => ({
        ...row,
        learningArea: learning_area,
        minYear: min_year,
        maxYear: max_year,
    }));

const paper = z
    .object({
        subject_id: z.string(),
        paper: z.string(),
        reading_min: z.coerce.number(),
        working_min: z.coerce.number(),
    })
    .transform((row) => ({
        subjectId: row.subject_id,
        name: row.paper,
        readingMin: row.reading_min,
        workingMin: row.working_min,
    }));

export type CatalogueSchool = z.output<typeof starterSchool>;
export type CatalogueCourse = z.output<typeof course>;

function readList<Row>(file: string, row: z.ZodType<Row>): Row[] {
    const path = shippedFile(`catalogue/${file}`);
    const { data } = Papa.parse(readFileSync(path, 'utf8'), {
        header: true,
        skipEmptyLines: true,
    });
    return z.array(row).parse(data);
}

/** The lists in api/catalogue. */
export function readShippedLists() {
    return {
        starterSchools: readList('starter-schools.csv', starterSchool),
        universities: readList('universities.csv', university),
        papers: readList('papers.csv', paper),
        courses: readList('subjects.csv', course),
    };
}
