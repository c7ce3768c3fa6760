import { DataSource } from 'typeorm';

export interface SchemaChange {
  query: string;
  parameters?: unknown;
}

/** The statements that would take the database's tables to what the entities describe. */
export async function schemaChanges({ options }: DataSource): Promise<SchemaChange[]> {
  // TypeORM asks about all columns at once on one connection, which pg allows only in a pipeline.
  const extra = { ...(options.extra as object), pipeline: true };
  const database = await new DataSource({ ...options, extra }).initialize();
  try {
    return (await database.driver.createSchemaBuilder().log()).upQueries;
  } finally {
    await database.destroy();
  }
}
