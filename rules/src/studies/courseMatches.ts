import { subjectNameKey } from '../text';
import { isFiller, spellingsOf, wordsOf } from './searchWords';

interface Course {
    name: string;
    aliases: string[];
    learningArea: string;
}

// These name a level or a kind of course, and not what it is about.
const VAGUE_WORDS = new Set([
    ...['a', 'an', 'as', 'or', 'studies', 'language', 'second', 'first'],
    ...['advanced', 'standard', 'general', 'essential', 'extension'],
    ...['foundation', 'beginners', 'continuers', '1', '2'],
]);

// What most students go on to, where nothing else tells two courses apart.
const USUAL_COURSES = [
    ...['Biology', 'Chemistry', 'Physics', 'Psychology', 'Human Biology'],
    ...['Modern History', 'Economics', 'Legal Studies', 'Business Studies'],
];

function topicsOf(name: string): string[] {
    return wordsOf(name)
        .filter((word) => !isFiller(word) && !VAGUE_WORDS.has(word))
        .flatMap(spellingsOf);
}

/** The courses that have this very name, or else go by it. */
export function coursesCalled<T extends Course>(name: string, offered: T[]) {
    const isIt = (other: string) =>
        subjectNameKey(other) === subjectNameKey(name);
    const named = offered.filter((course) => isIt(course.name));
    return named.length > 0
        ? named
        : offered.filter(({ aliases }) => aliases.some(isIt));
}

/** The courses that could follow one of another year or state, likeliest first. */
export function coursesLike<T extends Course>(name: string, offered: T[]) {
    const topics = topicsOf(name);
    const shared = (text: string) =>
        topicsOf(text).filter((topic) => topics.includes(topic)).length;
    function scoreOf(course: Course) {
        if (course.learningArea !== name) return shared(course.name);
        // Junior Science leads to Chemistry, which shares no word with it.
        return (
            1 +
            (USUAL_COURSES.includes(course.name)
                ? topics.length + 1
                : shared(course.name))
        );
    }
    const related = offered
        .map((course) => ({ course, score: scoreOf(course) }))
        .filter(({ score }) => score > 0)
        .sort((a, b) => b.score - a.score)
        .map(({ course }) => course);
    return [...new Set([...coursesCalled(name, offered), ...related])];
}
