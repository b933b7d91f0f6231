import { paperLength, startStopwatch } from '@study-timer-friends/rules';
import { expect, test, vi } from 'vitest';

import { appUpdates } from '@/device/appUpdates';
import { openLedger, type Timer } from '@/stores/ledger';
import { createStatusStore } from '@/stores/status';
import { memoryStorage } from '@/test/memoryStorage';

import { holdUpdates } from './holdUpdates';

const timerOf = (length: Timer['length']): Timer => ({
    ...startStopwatch(0),
    id: 'timer',
    subjectId: 'hsc-chemistry',
    subjectName: 'Chemistry',
    taskId: null,
    taskTitle: null,
    length,
});

test('a new version waits for a countdown and for failing storage, and not for an open timer', async ({
    onTestFinished,
}) => {
    let holds = 0;
    const spy = vi.spyOn(appUpdates, 'hold').mockImplementation(() => {
        holds += 1;
        return () => (holds -= 1);
    });
    onTestFinished(() => spy.mockRestore());
    const ledger = await openLedger<never>(memoryStorage(new Map()), () => {});
    const status = createStatusStore(0);
    const stop = holdUpdates({ ledger, status });

    const held = [
        () => ledger.setState({ timer: timerOf(null) }),
        () => ledger.setState({ timer: timerOf(paperLength(5, 180)) }),
        () => ledger.setState({ timer: null }),
        () => status.setState({ storageFailing: true }),
        stop,
    ].map((step) => {
        step();
        return holds;
    });
    expect(held).toEqual([0, 1, 0, 1, 0]);
});
