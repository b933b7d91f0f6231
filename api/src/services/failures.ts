import { isDatabaseUnavailable } from '@/db/database';
import { Refusal } from '@/errors';
import { failedOn, isStorageFull } from '@/repositories/sqlState';

/** What to tell a caller whose request threw. */
export function refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (isStorageFull(error)) return new Refusal('storage_full');
    if (isDatabaseUnavailable(error) || failedOn(error, 'deadlock')) {
        return new Refusal('database_unavailable');
    }
    // What the user was pointing at was deleted while their request ran.
    if (failedOn(error, 'missingReference')) return new Refusal('not_found');
    return new Refusal('internal');
}
