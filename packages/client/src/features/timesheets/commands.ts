import type { Command } from "../../sync/command.ts";

export const timesheetsCommands: Command<unknown>[] = [];
