import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const BUILT_COMMAND = fileURLToPath(
    new URL('../api/dist/cli/main.js', import.meta.url)
);

export interface Launch {
    /** Where it runs, and so where it finds .env and ./data. */
    cwd: string;
    args?: string[];
    env?: Record<string, string>;
    /** The program and its first arguments. By default, the checkout's build. */
    command?: string[];
}

/** Runs the real command, with none of the caller's own settings. */
export function launch({ cwd, args = [], env, command }: Launch) {
    const [program, ...first] = command ?? [process.execPath, BUILT_COMMAND];
    const child = spawn(program!, [...first, ...args], {
        cwd,
        env: {
            PATH: process.env.PATH,
            PORT: '0',
            ...env,
        },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => (output += text));
    }
    const exited = once(child, 'close').then(([code]) => code as number | null);

    /** The first group of the pattern, once the process has printed it. */
    async function waitFor(pattern: RegExp): Promise<string> {
        for (;;) {
            const found = pattern.exec(output)?.[1];
            if (found) return found;
            if (child.stdout.closed) {
                await exited;
                throw new Error(`The command ended early:\n${output}`);
            }
            await new Promise((resolve) => setTimeout(resolve, 10));
        }
    }

    function stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return exited;
    }

    return { child, exited, waitFor, stop, output: () => output };
}

export async function runCommand(options: Launch & { input?: string }) {
    const { child, exited, output } = launch(options);
    child.stdin.end(options.input);
    return { code: await exited, output: output() };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export async function startServerProcess(options: Launch) {
    const running = launch(options);
    return { ...running, url: await running.waitFor(/running at (\S+)\n/) };
}

export function printedCode(server: ServerProcess, email: string) {
    return server.waitFor(new RegExp(`code for ${email}: (\\d{6})`));
}
