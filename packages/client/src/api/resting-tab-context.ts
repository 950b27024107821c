import { createContext } from "react";

/** A tab stays mounted behind the chosen one. While it rests there, it loads nothing. */
export const RestingTabContext = createContext(false);
