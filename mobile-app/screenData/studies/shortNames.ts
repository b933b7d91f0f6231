import type { SubjectTag } from '@/viewModels';

/** What one line of a chip holds on a common phone. */
const FITS = 16;

// As students say them, and in the order that they are worth applying.
const SHORTENINGS: [RegExp, string][] = [
    [/English as an Additional Language or Dialect/, 'EAL/D'],
    [/English as an Additional Language/, 'EAL'],
    [/Aboriginal Languages and Torres Strait Islander/, 'First Nations'],
    [/Information (and|&) Communications? Technology/, 'ICT'],
    [/Analysis and Approaches/, 'AA'],
    [/Applications and Interpretation/, 'AI'],
    [/\bMathematic(s|al)\b/, 'Maths'],
    [/\bExtension\b/, 'Ext'],
    [/\bPhysical Education\b/, 'PE'],
    [/Health and Movement Science/, 'Health & Movement'],
    [/ and /, ' & '],
    [/\bTechnolog(y|ies)\b/, 'Tech'],
    [/\bEnvironmental\b/, 'Enviro'],
    [/\bDevelopment\b/, 'Dev'],
    [/\bIntroduction\b/, 'Intro'],
];

const shorten = (name: string) =>
    SHORTENINGS.reduce(
        (text, [long, short]) =>
            text.length > FITS ? text.replace(long, short) : text,
        name
    );

/** Shortens long names, unless two would then read the same. */
export function withShortNames<T extends SubjectTag>(subjects: T[]) {
    const short = subjects.map(({ name }) => shorten(name));
    return subjects.map((subject, index) => {
        const shortName = short[index] ?? subject.name;
        const shared =
            short.indexOf(shortName) !== short.lastIndexOf(shortName);
        return { ...subject, shortName: shared ? subject.name : shortName };
    });
}
