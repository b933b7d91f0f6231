import { bigserial, customType, pgTable, timestamp } from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where @socket.io/postgres-adapter parks an event too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    createdAt: timestamp('created_at', { withTimezone: true }).defaultNow(),
    payload: bytes('payload'),
});
