// Runs a TypeScript entry in Node with the app's path aliases and .sql imports.
// Usage: node runTypeScript.mjs [NODE_FLAG...] ENTRY [ARGUMENT...]
import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

const commandArguments = process.argv.slice(2);
const entryIndex = commandArguments.findIndex((argument) => !argument.startsWith('--'));
const nodeFlags = commandArguments.slice(0, entryIndex);
const [entryPath, ...entryArguments] = commandArguments.slice(entryIndex);

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const bundlePath = path.join(
  projectDirectory,
  'node_modules/.cache/commands',
  `${process.pid}.cjs`,
);

buildSync({
  entryPoints: [entryPath],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  packages: 'external',
  loader: { '.sql': 'text' },
  tsconfig: path.join(projectDirectory, 'tsconfig.json'),
});
const { status } = spawnSync(process.execPath, [...nodeFlags, bundlePath, ...entryArguments], {
  stdio: 'inherit',
});
rmSync(bundlePath);
process.exit(status ?? 1);
