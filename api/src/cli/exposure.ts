import { isLoopback } from '@/loopback';

/** Only e-mailed codes are fit for a server that other machines can reach. */
export function refuseUnsafeExposure(
    host: string,
    delivery: 'fixed' | 'terminal' | 'smtp'
): void {
    if (delivery === 'smtp' || isLoopback(host)) return;
    const risk =
        delivery === 'fixed'
            ? 'anyone could sign in as anyone with the fixed code'
            : 'without SMTP_URL sign-in codes are only printed here';
    throw new Error(
        `HOST=${host} lets other machines connect, and ${risk}. To try a phone on a network that you trust, add --allow-insecure-sign-in.`
    );
}
