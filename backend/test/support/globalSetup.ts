import { applyMigrations } from '../../src/database/migrations';
import { createTestDatabase } from './testDatabase';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase();
  try {
    await applyMigrations(template.url);
  } catch (error) {
    await template.dropDatabase();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
