// On Linux, the card that a phone shows on its Lock Screen is MPRIS.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export function mediaCardOn(env: NodeJS.ProcessEnv) {
    const ask = (...args: string[]) =>
        promisify(execFile)('playerctl', args, { env }).then(({ stdout }) =>
            stdout.trim()
        );

    return {
        press: ask,
        /** Null while no card is showing. */
        async read() {
            const fields =
                '{{status}}|{{title}}|{{artist}}|{{position}}|{{mpris:length}}';
            const line = await ask('metadata', '--format', fields).catch(
                () => ''
            );
            const [status, title, words, position, length] = line.split('|');
            if (!title) return null;
            return {
                status,
                title,
                words,
                seconds: Number(position) / 1e6,
                lengthSeconds: Number(length) / 1e6,
            };
        },
    };
}
