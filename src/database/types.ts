export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the stores use. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Database {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runTransaction(
    task: (connection: Connection) => Promise<unknown>,
  ): Promise<void>;
}
