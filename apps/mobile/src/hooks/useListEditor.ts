import { useState } from 'react';
import { useAppStores } from './storeContexts';

/** The props of a sheet that edits one item of a list. */
export interface ItemEditor<Item> {
  /** Null for a new item. */
  item: Item | null;
  /** Fields of `item` that are not in `fields` are kept. */
  saveItem(fields: Omit<Item, 'id'>): Promise<void>;
  removeItem(): Promise<void>;
  closeEditor(): void;
}

interface ListEditor<Item> {
  /** Null while no item is open. */
  editor: ItemEditor<Item> | null;
  openEditor(item: Item | null): void;
}

/** Adds, edits and removes the items of a list through `updateList`. */
export function useListEditor<Item extends { id: string }>(
  updateList: (getUpdatedItems: (items: readonly Item[]) => Item[]) => Promise<void> | void,
): ListEditor<Item> {
  const { generateUuid } = useAppStores().services;
  const [item, setItem] = useState<Item | null>();
  const closeEditor = (): void => setItem(undefined);
  if (item === undefined) return { editor: null, openEditor: setItem };
  return {
    openEditor: setItem,
    editor: {
      item,
      closeEditor,
      async saveItem(fields) {
        await updateList((items) =>
          item && items.some(({ id }) => id === item.id)
            ? items.map((other) => (other.id === item.id ? { ...other, ...fields } : other))
            : [...items, { ...fields, id: generateUuid() } as Item],
        );
      },
      async removeItem() {
        await updateList((items) => items.filter(({ id }) => id !== item?.id));
        closeEditor();
      },
    },
  };
}
