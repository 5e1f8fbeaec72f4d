import type { Repositories } from '../database/userDatabase';
import type { LocalEdit } from '../sync/applyLocalEdits';

export interface EditContext extends Pick<Repositories, 'records' | 'conflicts'> {
  generateUuid(): string;
}

/** Decides what to write from the stored state. It runs in the transaction that applies its edits. */
export type EditPlan = (context: EditContext) => Promise<LocalEdit[]> | LocalEdit[];
