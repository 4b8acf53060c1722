import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { getPythonPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from './serverEnvironment.mjs';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

const publicHost = process.env.PUBLIC_HOST ?? findLanAddress();

const preparation = spawnSync(getPythonPath(), ['-m', 'dev', 'prepare'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  App on a phone     scan the QR code below with a development build
  App in a browser   http://localhost:8081
  API                http://${publicHost}:8000
  Play the customer  http://localhost:8001/meta/
  Sign-in codes      http://localhost:8001/mail/
  Logins             dev/accounts.json
`);

const { result } = concurrently(
  [
    {
      command: '.venv/bin/python -m dev --public-host "$PUBLIC_HOST" serve',
      cwd: SERVER_DIRECTORY,
      env: { PUBLIC_HOST: publicHost },
    },
    { command: 'expo start --dev-client', cwd: path.join(ROOT_DIRECTORY, 'dev') },
  ],
  // raw gives Expo the terminal, which it needs for the QR code and its keyboard commands.
  { raw: true, killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
await result.catch(() => process.exit(1));
