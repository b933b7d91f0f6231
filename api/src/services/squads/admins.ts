// Who runs a squad, and who may act on whom.
import type { Member } from '@/repositories/squads/squads';

type Standing = Pick<
    Member,
    'userId' | 'role' | 'adminOrder' | 'pending' | 'suspended'
>;

export const canRun = ({ role, suspended }: Standing) =>
    role === 'admin' && !suspended;

/** Whether one may remove or demote the other. A suspension takes away an earlier admin's safety. */
export const outranks = (one: Standing, other: Standing) =>
    one.role === 'admin' &&
    (!canRun(other) || one.adminOrder < other.adminOrder);

/** Those who could run it, longest-standing first. */
export const successorsTo = <One extends Standing>(
    members: One[],
    leaver?: Standing
) =>
    members.filter(
        ({ userId, pending, suspended }) =>
            userId !== leaver?.userId && !pending && !suspended
    );

/** An admin cannot name a blocked member, and must not be trapped. */
export function mustNameAdmin<One extends Standing>(
    members: One[],
    own: One,
    hasBlocked: (other: One) => boolean
) {
    const others = successorsTo(members, own);
    return (
        own.role === 'admin' &&
        !others.some(canRun) &&
        !others.every(hasBlocked)
    );
}
