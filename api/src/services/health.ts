import { ping } from '@/repositories/health';

import type { ServiceContext } from './context';

export async function checkHealth({ database, codeSender }: ServiceContext) {
    await ping(database, {});
    return { status: 'ok' as const, codeDelivery: codeSender.channel };
}
