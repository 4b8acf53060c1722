import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Returns the server's Python interpreter, or exits with the command that installs it. */
export function getPythonPath() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are not installed (server/.venv is missing). Run: poetry -C server install");
    process.exit(1);
  }
  return pythonPath;
}
