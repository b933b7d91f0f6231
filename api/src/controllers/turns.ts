import { Refusal } from '@/errors';

interface Line {
    running: number;
    waiting: (() => void)[];
}

/**
 * Lets only so much of one account's work run at once. The rest waits here,
 * where it holds no connection, so that it cannot keep other accounts waiting.
 */
export function createTurns({
    atOnce,
    longestLine,
}: {
    atOnce: number;
    longestLine: number;
}) {
    const lines = new Map<string, Line>();

    return async <T>(
        userId: string,
        work: (waited: boolean) => Promise<T>
    ): Promise<T> => {
        const line = lines.get(userId) ?? { running: 0, waiting: [] };
        lines.set(userId, line);
        const mustWait = line.running >= atOnce;
        if (!mustWait) line.running += 1;
        else if (line.waiting.length < longestLine)
            await new Promise<void>((start) => line.waiting.push(start));
        else
            throw new Refusal(
                'too_many_requests',
                'Too many requests at once. Try again in a moment.'
            );

        try {
            return await work(mustWait);
        } finally {
            const next = line.waiting.shift();
            // The embedded database never yields, so other accounts' requests are let in first.
            if (next) setImmediate(next);
            else if (--line.running === 0) lines.delete(userId);
        }
    };
}
