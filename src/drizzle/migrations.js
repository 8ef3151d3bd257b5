// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo
// Metro and Jest cache it with the SQL inlined, so a migration that is replaced under its old name needs their caches cleared.

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  