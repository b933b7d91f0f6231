import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

function isLoopback(host: string): boolean {
    return (
        host === 'localhost' ||
        LOOPBACK.check(host, isIPv6(host) ? 'ipv6' : 'ipv4')
    );
}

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
