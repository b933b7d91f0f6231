import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android)$|\.test\.tsx?$/;

export function filesUnder(path: string): string[] {
    if (!statSync(path).isDirectory()) return [path];
    return readdirSync(path)
        .filter((name) => !NOT_A_SOURCE.test(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name)));
}
