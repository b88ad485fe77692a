import { useCallback, useMemo, useState } from 'react';

type ListFilters<Filters> = {
  filters: Filters;
  /** Keeps its identity while only the query changes, so that typing does not render the filter chips. */
  chipFilters: Omit<Filters, 'query'>;
  changeQuery(query: string): void;
  changeChipFilters(changes: Partial<Omit<Filters, 'query'>>): void;
  clearFilters(): void;
};

export function useListFilters<Filters extends { query: string }>(noFilters: Filters): ListFilters<Filters> {
  const [query, changeQuery] = useState('');
  const [chipFilters, setChipFilters] = useState(noFilters);
  const filters = useMemo(() => ({ ...chipFilters, query }), [chipFilters, query]);
  const changeChipFilters = useCallback(
    (changes: Partial<Omit<Filters, 'query'>>) => setChipFilters((current) => ({ ...current, ...changes })),
    [],
  );

  function clearFilters(): void {
    changeQuery('');
    setChipFilters(noFilters);
  }

  return { filters, chipFilters, changeQuery, changeChipFilters, clearFilters };
}
