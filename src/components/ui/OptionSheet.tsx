import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { CheckboxMark } from './CheckboxMark';
import { Divider } from './Divider';
import { SearchField } from './fields/SearchField';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { toggleItem } from '../../utils/arrays';
import { createSearchMatcher, normaliseSearchText } from '../../utils/text';

const MIN_SEARCHABLE_OPTION_COUNT = 7;

type Props<Value extends string> = {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  onChange(values: Value[]): void;
  onClose(): void;
  isMultiple?: boolean;
  isClearable?: boolean;
  /** Shown above the options, for shortcuts. */
  header?: ReactNode;
  emptyMessage?: string;
  /** For a list too long to hold in memory: the caller filters `options` by `query` and extends them on request. */
  paging?: { query: string; onChangeQuery(query: string): void; isLoading: boolean; loadMore(): void };
};

function filterOptions<Value extends string>(options: Option<Value>[], query: string): Option<Value>[] {
  if (query === '') return options;
  const matchesQuery = createSearchMatcher(query);
  return options.filter(({ label, description = '' }) =>
    matchesQuery(normaliseSearchText(`${label} ${description}`)),
  );
}

export function OptionSheet<Value extends string>(props: Props<Value>): ReactNode {
  const {
    title,
    options,
    selectedValues,
    onChange,
    onClose,
    isMultiple,
    isClearable,
    header,
    emptyMessage,
    paging,
  } = props;
  const [localQuery, setLocalQuery] = useState('');
  const query = paging?.query ?? localQuery;
  const isSearchable = paging !== undefined || options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = paging ? options : filterOptions(options, query);
  const canClear = isClearable && selectedValues.length > 0;

  function commitValues(values: Value[]): void {
    onChange(values);
    onClose();
  }

  function describeEmptyList(): string {
    if (paging?.isLoading) return 'Loading…';
    return query ? 'No matches' : (emptyMessage ?? 'Nothing to choose from yet');
  }

  function renderOption({ item: { value, label, description } }: { item: Option<Value> }) {
    const isSelected = selectedValues.includes(value);
    const selectOption = () =>
      isMultiple ? onChange(toggleItem(selectedValues, value)) : commitValues([value]);
    return (
      <Touchable
        role={isMultiple ? 'checkbox' : 'radio'}
        label={label}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.option}
      >
        {isMultiple && <CheckboxMark isChecked={isSelected} />}
        <Column grow>
          <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </Column>
        {!isMultiple && isSelected && <Icon name="checkmark" color="primary" />}
      </Touchable>
    );
  }

  const footer = (isMultiple || canClear) && (
    <Row gap="sm">
      {canClear && <Button grow variant="outline" label="Clear" onPress={() => commitValues([])} />}
      {isMultiple && <Button grow label="Done" onPress={onClose} />}
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} footer={footer}>
      {isSearchable && (
        <SearchField label="Search" value={query} onChange={paging?.onChangeQuery ?? setLocalQuery} />
      )}
      {header}
      {isMultiple && query !== '' && matches.length > 1 && (
        <Button
          variant="secondary"
          label={`Select all ${matches.length} matches`}
          onPress={() => onChange([...new Set([...selectedValues, ...matches.map(({ value }) => value)])])}
        />
      )}
      <FlatList
        data={matches}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<AppText color="textSecondary">{describeEmptyList()}</AppText>}
        onEndReached={paging?.loadMore}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, isSearchable && styles.fixedHeight]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.sm },
  fixedHeight: { height: 400 },
  option: {
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.small,
  },
});
