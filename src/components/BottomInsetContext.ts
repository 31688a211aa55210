import { createContext } from 'react';

/** The height of the home bar that a screen's body extends under, and must pad its content by. */
export const BottomInsetContext = createContext(0);
