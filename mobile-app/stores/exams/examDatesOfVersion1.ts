import { NIL, v3 } from 'uuid';

// Where the server's migration puts an 8, having no bit operations to hand.
const VARIANT_AT = 19;

/**
 * Version 1 kept one exam date on each subject. This is the paper that the
 * server's migration makes of it, with the same id.
 */
export function paperFromDate(subjectId: string, date: string) {
    const hashed = v3(subjectId, NIL);
    return {
        id: `${hashed.slice(0, VARIANT_AT)}8${hashed.slice(VARIANT_AT + 1)}`,
        subjectId,
        name: 'Exam',
        date,
        startTime: null,
        readingMin: null,
        workingMin: null,
    };
}
