import {
    emailProblem,
    isTimeZone,
    LIMITS,
    type TextKind,
    textProblem,
    tidyEmail,
    tidyText,
    toIso,
    TOO_MANY_PAUSES,
    YEAR_GROUPS,
} from '@study-timer-friends/rules';
import { z } from 'zod';

// Wide enough for any phone's clock, and for date arithmetic at both ends.
const YEAR_3000 = Date.UTC(3000, 0);
function inRange(text: string): boolean {
    const at = Date.parse(text);
    return at >= 0 && at < YEAR_3000;
}
const OUT_OF_RANGE = 'Dates must lie between 1970 and 2999.';

/** ISO 8601 on the wire, and milliseconds in the code. */
export const instant = z
    .codec(
        z.iso.datetime({ offset: true }).refine(inRange, OUT_OF_RANGE),
        z.number(),
        { decode: (text) => Date.parse(text), encode: toIso }
    )
    .meta({ type: 'string', format: 'date-time' });

export const calendarDate = z.iso.date().refine(inRange, OUT_OF_RANGE);

export const interval = z.object({ from: instant, to: instant });

export const pauses = z.array(interval);

export const postedPauses = pauses.max(
    LIMITS.pausesPerSession,
    TOO_MANY_PAUSES
);

export const uuid = z.guid('Expected a UUID').toLowerCase();

/** The id of a school, university, subject or device. */
export const textId = z.string().regex(/^[\w.:-]{1,200}$/, 'Expected an id');

export const sitting = z.object({ id: uuid, startedAt: instant });

export const round = z.int().min(1).max(10_000);

export const idParams = z.object({ id: uuid });

export const yearGroup = z
    .int()
    .min(YEAR_GROUPS[0])
    .max(Math.max(...YEAR_GROUPS));

export const timezone = z
    .string()
    .refine(
        (zone) => /^[a-z][\w/+-]{0,63}$/i.test(zone) && isTimeZone(zone),
        'That timezone is not known.'
    );

function ruledText(
    problemOf: (typed: string) => string | null,
    tidy: (typed: string) => string
) {
    return z
        .string()
        .superRefine((typed, context) => {
            const message = problemOf(typed);
            if (message) context.addIssue({ code: 'custom', message });
        })
        .overwrite(tidy);
}

export const email = ruledText(emailProblem, tidyEmail);

export const typedText = (kind: TextKind) =>
    ruledText(
        (typed) => textProblem(kind, typed),
        (typed) => tidyText(kind, typed)
    );

export const itemsOf = <Item extends z.ZodType>(item: Item) =>
    z.object({ items: z.array(item) });

export const person = z.object({ userId: z.string(), nickname: z.string() });
