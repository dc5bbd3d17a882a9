import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** An in-memory SQLite database behind the interface of expo-sqlite. */
export async function createSqlConnection(fileContent?: Uint8Array) {
  const database = new (await sqlJs).Database(fileContent);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.run('BEGIN');
      try {
        await task();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    serializeAsync: async () => database.export(),
    closeAsync: async () => database.close(),
  };
}
