import { foldText } from '../common/text';
import { ITEM_TYPES, WINE_COLORS, type Item } from './item';

type CategorizedItem = Pick<Item, 'category' | 'type' | 'wineColor'>;

function getItemRank({ type, wineColor }: CategorizedItem): number {
  if (type === 'wine' && wineColor !== null) return WINE_COLORS.indexOf(wineColor);
  return WINE_COLORS.length + ITEM_TYPES.indexOf(type);
}

/** Returns the categories in the order of a wine list: reds, whites, rosés, sparkling, beers, spirits, the rest. */
export function listCategories(items: readonly CategorizedItem[]): string[] {
  const rankByCategory = new Map<string, number>();
  for (const item of items) {
    rankByCategory.set(
      item.category,
      Math.min(getItemRank(item), rankByCategory.get(item.category) ?? Infinity),
    );
  }
  rankByCategory.delete('');
  return [...rankByCategory]
    .sort(
      ([leftName, leftRank], [rightName, rightRank]) =>
        leftRank - rightRank || (foldText(leftName) < foldText(rightName) ? -1 : 1),
    )
    .map(([category]) => category);
}

/** Returns the existing spelling of `typedName`, so that "rose" does not become a second "Rosé". */
export function resolveCategoryName(typedName: string, categories: readonly string[]): string {
  const foldedName = foldText(typedName);
  return categories.find((category) => foldText(category) === foldedName) ?? typedName;
}
