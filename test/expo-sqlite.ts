import type { SqlConnection } from '@/utils/database/connection';

/** The part of expo-sqlite's `SQLiteDatabase` that the app calls, on top of `connection`. */
export function createExpoDatabase(connection: SqlConnection) {
  return {
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await connection.execute(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}
