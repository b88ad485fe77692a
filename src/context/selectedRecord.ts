import { createContext, useContext } from 'react';

export const SelectedRecordContext = createContext<string | undefined>(undefined);

/** Returns the id of the record that is open beside a list pane. */
export function useSelectedRecordId(): string | undefined {
  return useContext(SelectedRecordContext);
}
