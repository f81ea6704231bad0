import { resolve } from 'node:path';

/** Runs a command with its arguments, and reports a failure as one line. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** npm runs scripts from the project's root, but a path is meant from where it was typed. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
