import { MINUTE_MS } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { useQueued } from '@/api/queue/useQueued';
import { waitingWrites } from '@/api/queue/waiting';
import { isUserChange } from '@/api/queue/writes';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import type { OutgoingFile } from '@/device/shareFile/contract';

const FILES = {
    sessions: ['exportSessions', 'study-sessions.csv', 'text/csv'],
    marks: ['exportMarks', 'marks.csv', 'text/csv'],
    account: ['exportAccount', 'study-timer-account.json', 'application/json'],
    exams: ['exportExams', 'exams.ics', 'text/calendar'],
} as const;

export type ExportName = keyof typeof FILES;

// Years of sessions come to some megabytes.
const AS_FILE = {
    responseType: 'arraybuffer',
    timeout: 2 * MINUTE_MS,
} as const;

/** The server's file, which is fetched afresh once this device's changes have reached it. */
export function useExport(wanted: ExportName) {
    const { client } = useAccountData();
    const unsent = waitingWrites(useQueued(isUserChange)).length;
    const [operation, name, mimeType] = FILES[wanted];
    const query = useQuery({
        queryKey: [...keys.files, wanted, unsent > 0],
        gcTime: 0,
        structuralSharing: false,
        async queryFn(): Promise<OutgoingFile> {
            const { data } = await client[operation](null, null, AS_FILE);
            return { name, mimeType, bytes: new Uint8Array(data) };
        },
    });
    return { file: query.data, unsent, load: useLoad(query) };
}
