/** A missing prerequisite. Its message says what to start or set. */
export class SetupError extends Error {
  name = 'SetupError';
}

/** Runs a command's `main`. A SetupError is printed without a stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
