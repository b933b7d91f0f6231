import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
    return (
        host === 'localhost' ||
        LOOPBACK.check(host, isIPv6(host) ? 'ipv6' : 'ipv4')
    );
}
