import { createContext } from 'react';

/** True inside a Sheet, which follows the keyboard only for its own text input component. */
export const IsInsideSheetContext = createContext(false);
