// expo-live-activity cannot list activities: one whose id is lost stays on the
// Lock Screen for hours. So the id is kept in memory and in storage.
import { storage } from '@/device/storage';

export interface LiveActivityRecord {
    activityId: string;
    timerId: string;
    startedAt: number;
}

const KEY = 'live-activity';

let known: LiveActivityRecord | null | undefined;

function parse(json: string | null): LiveActivityRecord | null {
    try {
        return JSON.parse(json ?? 'null');
    } catch {
        return null;
    }
}

export async function recallActivity(): Promise<LiveActivityRecord | null> {
    if (known === undefined) known = parse(await storage.getItem(KEY));
    return known;
}

export async function rememberActivity(record: LiveActivityRecord | null) {
    known = record;
    await storage.setItem(KEY, JSON.stringify(record));
}
