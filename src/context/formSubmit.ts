import { createContext } from 'react';

/** The handler of the Enter key for single-line fields inside a form. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);
