import { formatDate, localDate } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import type { FaultLogScreen } from '@/components/account/FaultLogScreen';
import { timeText } from '@/device/clockText';
import { deviceTimeZone } from '@/device/lifecycle';
import { faultLog, type LogEntry } from '@/log';
import { copyAndSay } from '@/screenData/copyAndSay';
import type { ScreenData } from '@/screenData/ScreenData';

function lineOf({ at, doing, cause, times }: LogEntry) {
    const zone = deviceTimeZone();
    const day = formatDate(localDate(at, zone), 'D MMM');
    const repeats = times > 1 ? `, ${times} times in all` : '';
    return { doing, cause, when: `${day} ${timeText(at, zone)}${repeats}` };
}

export function copyLog() {
    const lines = faultLog.getState().entries.map(lineOf);
    const text = lines.map((one) => `${one.when} ${one.doing}: ${one.cause}`);
    void copyAndSay(text.join('\n'), 'Log copied.', 'Couldn’t copy it.');
}

export function useFaultLogData(): ScreenData<typeof FaultLogScreen> {
    return { lines: useStore(faultLog).entries.map(lineOf), onCopy: copyLog };
}
