import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: ['./src/entities/*/model.ts', './src/shared/database/replicaTable.ts'],
  out: './src/drizzle',
});
