import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Session, Transaction } from './database';

const deviceState = sqliteTable('device_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

interface DeviceStateEntry<Value> {
  read: (session: Session) => Promise<Value | null>;
  write: (transaction: Transaction, value: Value) => Promise<void>;
  clear: (transaction: Transaction) => Promise<void>;
}

/** Defines a JSON value that belongs to this device. Backup and restore exclude it. */
export function defineDeviceState<Value>(key: string): DeviceStateEntry<Value> {
  return {
    async read(session) {
      const [row] = await session.select().from(deviceState).where(eq(deviceState.key, key));
      return row ? (row.value as Value) : null;
    },
    async write(transaction, value) {
      await transaction
        .insert(deviceState)
        .values({ key, value })
        .onConflictDoUpdate({ target: deviceState.key, set: { value } });
    },
    async clear(transaction) {
      await transaction.delete(deviceState).where(eq(deviceState.key, key));
    },
  };
}
