/** Runs a command's work. A failure ends it with one line, not a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
