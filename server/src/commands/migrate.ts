import { readDatabaseUrl } from '../config/config';
import { runMigrations } from '../data-source';

const migrationCount = await runMigrations(readDatabaseUrl(), new URL('../migrations/', import.meta.url));
console.log(`Applied ${migrationCount} migrations.`);
