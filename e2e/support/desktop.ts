// A screen and a message bus of a test's own, for browsers that need a window.
import { type ChildProcess, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

import { scratchFolder } from '../../testing/scratch';

function isInstalled(program: string): boolean {
    try {
        return Boolean(execSync(`command -v ${program}`));
    } catch {
        return false;
    }
}

/** CI has installed them, so there a missing one fails the test. */
export const lacksPrograms = (...programs: string[]) =>
    !process.env.CI && !['Xvfb', 'dbus-daemon', ...programs].every(isInstalled);

/** Runs until the test ends. */
export function runBeside(
    program: string,
    args: string[],
    env = process.env
): ChildProcess {
    const child = spawn(program, args, {
        env,
        stdio: ['ignore', 'pipe', 'ignore'],
    });
    const ended = once(child, 'exit');
    onTestFinished(async () => {
        child.kill();
        await ended;
    });
    return child;
}

const firstLineOf = async ({ stdout }: ChildProcess) =>
    String((await once(stdout!, 'data'))[0]).trim();

/** Returns the environment in which a program uses them. */
export async function startDesktop() {
    const home = scratchFolder();
    onTestFinished(home.remove);
    const env = { PATH: process.env.PATH, HOME: home.path };
    const [display, bus] = await Promise.all([
        firstLineOf(
            runBeside('Xvfb', [
                '-displayfd',
                '1',
                '-screen',
                '0',
                '1280x1100x24',
            ])
        ),
        firstLineOf(
            runBeside('dbus-daemon', ['--session', '--print-address'], env)
        ),
    ]);
    return { ...env, DISPLAY: `:${display}`, DBUS_SESSION_BUS_ADDRESS: bus };
}
