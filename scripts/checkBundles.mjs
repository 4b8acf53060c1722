// Exports the production iOS and Android bundles, and fails if one contains development code or is too large.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './serverEnvironment.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|src\/testing)\//;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const options = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps'];
execFileSync('expo', ['export', ...options, ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
  cwd: ROOT_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://foyer.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    throw new Error(`the ${platform} source map does not list App.js, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (hasHermesCompiler && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`the ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
}
