import { getStockLevel, isLowInStock, ITEM_TYPES, type Item, type ItemType } from '@muselet/domain';
import { type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCategories } from '../../hooks/useCatalogue';
import { Centered, Chip, ChipBar, FilterChip } from '../ui';

export interface CatalogueFilter {
  category: string | null;
  type: ItemType | null;
  state: 'low' | 'out' | 'archived' | null;
}

export const EMPTY_CATALOGUE_FILTER: CatalogueFilter = { category: null, type: null, state: null };

export function filterItems<Entry extends Item>(
  items: readonly Entry[],
  { category, type, state }: CatalogueFilter,
): Entry[] {
  return items.filter(
    (item) =>
      item.archived === (state === 'archived') &&
      (category === null || item.category === category) &&
      (type === null || item.type === type) &&
      (state !== 'low' || isLowInStock(item)) &&
      (state !== 'out' || getStockLevel(item) === 'out'),
  );
}

export function CatalogueFilters({
  filter,
  onChange,
}: {
  filter: CatalogueFilter;
  onChange: (filter: CatalogueFilter) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Centered width="wide">
      <ChipBar>
        <Chip
          label={t('common.all')}
          isSelected={Object.values(filter).every((value) => value === null)}
          onPress={() => onChange(EMPTY_CATALOGUE_FILTER)}
        />
        <FilterChip
          label={t('items.category')}
          options={useCategories().map((value) => ({ value, label: value }))}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
        <FilterChip
          label={t('items.type')}
          options={ITEM_TYPES.map((value) => ({ value, label: t(`items.types.${value}`) }))}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
        {(['low', 'out', 'archived'] as const).map((state) => (
          <Chip
            key={state}
            label={t(`items.states.${state}`)}
            isSelected={filter.state === state}
            onPress={() => onChange({ ...filter, state: filter.state === state ? null : state })}
          />
        ))}
      </ChipBar>
    </Centered>
  );
}
