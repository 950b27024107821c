import { attendanceCommands } from "../features/attendance/commands.ts";
import { expensesCommands } from "../features/expenses/commands.ts";
import { receiptsCommands } from "../features/receipts/commands.ts";
import { timesheetsCommands } from "../features/timesheets/commands.ts";
import type { Command } from "../sync/command.ts";

/** Every kind of write that a queue on disk may hold. */
export const commands: Command<unknown>[] = [
  ...attendanceCommands,
  ...timesheetsCommands,
  ...expensesCommands,
  ...receiptsCommands,
];
