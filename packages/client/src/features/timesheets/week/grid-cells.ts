import { createContext } from "react";

/** Each cell on screen, as the function that saves what is typed in it and tells whether that was accepted. */
export type GridCells = Set<() => Promise<boolean>>;

export const GridCellsContext = createContext<GridCells | null>(null);
