import { createContext } from 'react';

/** Limits how much the text of a subtree grows with the system's text size. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
