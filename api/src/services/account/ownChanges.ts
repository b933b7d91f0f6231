import type { ServiceContext } from '@/services/context';

import { withAccount } from './accounts';

/** A change to something private, made under the user's lock and told to their devices. */
export async function changeOwn<T>(
    context: ServiceContext,
    userId: string,
    event: 'tasks:changed' | 'exams:changed',
    change: () => Promise<T>
) {
    const result = await withAccount(context, userId, change);
    context.publisher.publish([userId], event, {});
    return result;
}
