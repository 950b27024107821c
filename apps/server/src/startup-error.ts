/** A fault that the operator can fix. Its message is one plain sentence, shown without a stack. */
export class StartupError extends Error {}

export function exitWithReason(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
