import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Every file of an export, in a steady order. `name` has forward slashes. */
export function filesOf(folder: string) {
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .sort()
        .map((name) => ({
            name: name.replaceAll(sep, '/'),
            path: join(folder, name),
        }))
        .filter(({ path }) => statSync(path).isFile())
        .map((file) => ({ ...file, content: readFileSync(file.path) }));
}
