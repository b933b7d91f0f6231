import { beforeEach, expect, test } from 'vitest';

import { faultLog, logFault } from './log';
import { keepLogStored } from './stores/storedLog';
import { memoryStorage } from './test/memoryStorage';

const entries = () => faultLog.getState().entries;

beforeEach(() => faultLog.setState({ entries: [] }));

test.each([
    ['mia@example.com', new Error('No account for mia@example.com')],
    ['abc123', new Error('Bad header Bearer abc123')],
    ['Q7', new Error(`Could not store id ${'Q7-_'.repeat(11)}`)],
    ['felt sick', new Error('Invalid value "felt sick, said "help""')],
    ['felt sick', new Error('Could not save {note: felt sick}')],
    ['felt sick', new SyntaxError('Unexpected token in felt sick')],
    ['felt sick', { note: 'felt sick' }],
])('%s stays out of the log', (secret, error) => {
    logFault('Testing', error);
    expect(entries()).toHaveLength(1);
    expect(JSON.stringify(entries())).not.toContain(secret);
});

test('the log is bounded, and a repeating fault takes one line', () => {
    for (let fault = 0; fault < 500; fault += 1) {
        logFault('Testing', new Error(`${fault} ${'word '.repeat(1000)}`));
        logFault('Drawing', new TypeError("Cannot read 'name'"));
    }
    expect(entries()).toHaveLength(100);
    expect(JSON.stringify(entries()).length).toBeLessThan(40_000);
    expect(entries()[0]).toMatchObject({
        cause: "TypeError: Cannot read 'name'",
        times: 500,
    });
});

test('the next launch still has it', async () => {
    const storage = memoryStorage();
    const stop = await keepLogStored(storage);
    logFault('Earlier', new Error('One'));
    stop();
    faultLog.setState({ entries: [] });
    logFault('Launching', new Error('Two'));
    (await keepLogStored(storage))();
    expect(entries().map(({ doing }) => doing)).toEqual([
        'Launching',
        'Earlier',
    ]);
});
