import type { SqlConnection } from '../platform/types';
import { createAccountRepository, type AccountRepository } from './accountRepository';
import { createChangeQueue, type ChangeQueue } from './changeQueue';
import { createConflictRepository, type ConflictRepository } from './conflictRepository';
import type { Database } from './database';
import { createRecordReader, type RecordReader } from './recordReader';
import { createRowRepository, type RowRepository } from './rowRepository';

export interface Repositories {
  account: AccountRepository;
  records: RecordReader;
  rows: RowRepository;
  queue: ChangeQueue;
  conflicts: ConflictRepository;
}

export type UserDatabase = Database<Repositories>;

/** Binds every repository to `userId`. */
export function createUserDatabase(database: Database, userId: string): UserDatabase {
  const createRepositories = (sql: SqlConnection): Repositories => ({
    account: createAccountRepository(sql, userId),
    records: createRecordReader(sql, userId),
    rows: createRowRepository(sql, userId),
    queue: createChangeQueue(sql, userId),
    conflicts: createConflictRepository(sql, userId),
  });
  return {
    read: (task) => database.read((sql) => task(createRepositories(sql))),
    write: (task) => database.write((sql) => task(createRepositories(sql))),
  };
}
