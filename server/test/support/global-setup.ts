import type { TestProject } from 'vitest/node';
import { createMigratedDatabase, dropDatabase } from '../../dev/databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `pilcrow_template_${process.pid}_${Date.now()}`;
  await createMigratedDatabase(templateName);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
