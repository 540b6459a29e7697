import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';
import { createSearchKey, splitSearchWords } from '@/utils/text';

import { ListRow } from '../controls/ListRow';
import type { IconName } from '../display/Icon';
import { SearchField } from '../fields/SearchField';
import { CardList } from '../layout/CardList';
import { CardRows } from '../layout/CardRows';
import { EmptyState } from '../layout/EmptyState';
import { Sheet } from './Sheet';
import { useSheet } from './use-sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: IconName;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  /** Omit it when the options are actions and none is selected. */
  value?: Value;
  onSelect: (value: Value) => unknown;
  onClosed: () => void;
  /** Shown after the options, for example an empty state. */
  children?: ReactNode;
}

/** Picks one option. A long list is virtualized and searchable. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClosed,
  children,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const [search, setSearch] = useState('');
  const searchWords = splitSearchWords(search);
  const isSearching = searchWords.length > 0;
  const optionKeys = useMemo(
    () =>
      isSearching
        ? options.map(({ label, description }) => createSearchKey(`${label} ${description ?? ''}`))
        : null,
    [isSearching, options],
  );
  const matchingOptions = optionKeys
    ? options.filter((_, index) => searchWords.every((word) => optionKeys[index]?.includes(word)))
    : options;

  function renderOption(option: PickerOption<Value>, index: number): ReactElement {
    return (
      <ListRow
        key={index}
        role={value === undefined ? 'button' : 'radio'}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isChecked={option.value === value}
        onPress={() => {
          onSelect(option.value);
          return sheet.close();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet controller={sheet} title={title}>
        <CardRows>{options.map(renderOption)}</CardRows>
        {children}
      </Sheet>
    );
  }
  return (
    <Sheet controller={sheet} title={title} isScrollable={false} footer={children}>
      <SearchField value={search} onChangeText={setSearch} />
      <CardList
        data={matchingOptions}
        resetKey={search}
        // A constant key lets the list recycle the row.
        renderItem={({ item }) => renderOption(item, 0)}
        ListEmptyComponent={<EmptyState icon="search-x" title={t('common.noMatches')} />}
      />
    </Sheet>
  );
}
