// The database's shape. Each migration declares the tables that it makes.
import type { Kysely, Transaction } from 'kysely';
import type { ContentTables } from './migrations/001-content';
import type { PackTables } from './migrations/002-packs';
import type { ConsoleTables } from './migrations/003-console';
import type { AccountTables } from './migrations/004-accounts';

export type Tables = ContentTables & PackTables & ConsoleTables & AccountTables;
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;
