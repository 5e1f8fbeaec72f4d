/** Fills pages of `pageHeight` in order. An item taller than a page gets a page of its own. */
export function paginateItems<Item>(
  items: readonly Item[],
  getHeight: (item: Item) => number,
  pageHeight: number,
): Item[][] {
  const pages: Item[][] = [];
  let usedHeight = 0;
  for (const item of items) {
    const height = getHeight(item);
    const lastPage = pages.at(-1);
    if (lastPage && usedHeight + height <= pageHeight) {
      lastPage.push(item);
      usedHeight += height;
    } else {
      pages.push([item]);
      usedHeight = height;
    }
  }
  return pages;
}
