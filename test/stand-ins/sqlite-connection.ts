import Sqlite from 'better-sqlite3';

const toBinding = (value: unknown) => (typeof value === 'boolean' ? Number(value) : value);

/** A real SQLite file behind expo-sqlite's calls. `beforeSql` can throw to fail a statement. */
export function connectTo(file: string, beforeSql = (_sql: string) => {}) {
  const raw = new Sqlite(file);
  // better-sqlite3 turns foreign keys on and enlarges the page cache. A phone's SQLite does neither.
  raw.pragma('foreign_keys = OFF');
  try {
    raw.pragma('cache_size = -2000');
  } catch {
    // A file that is no database still opens. Its first statement is what fails.
  }

  return {
    raw,
    async execAsync(sql: string) {
      // One at a time, so that a fault can fall between two statements of a script.
      for (const statement of sql.split(';').filter((text) => text.trim())) {
        beforeSql(statement.trim());
        raw.exec(statement);
      }
    },
    async prepareAsync(sql: string) {
      const statement = raw.prepare(sql);
      return {
        async executeAsync(params: unknown[]) {
          beforeSql(sql);
          const bound = params.map(toBinding);
          const rows = statement.reader ? statement.all(bound) : (statement.run(bound), []);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
    async closeAsync() {
      if (!raw.open) throw new Error('Access to closed resource');
      raw.close();
    },
  };
}
