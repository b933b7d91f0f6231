import { Refusal } from '@/errors';
import type { ServiceContext } from '@/services/context';

const isAddress = (entry: string) => entry.includes('@');

/** Refuses an address that the operator has not listed, by its domain or whole. */
export function requireAllowed(
    { allowedAddresses: allowed }: ServiceContext,
    email: string
): void {
    if (!allowed || allowed.has(email) || allowed.has(email.split('@').at(-1)!))
        return;
    // The whole addresses are other people's, so they go unnamed.
    const domains = [...allowed].filter((entry) => !isAddress(entry));
    throw new Refusal(
        'address_not_allowed',
        domains.length > 0
            ? `Use your address that ends in @${domains.join(' or @')}.`
            : undefined
    );
}
