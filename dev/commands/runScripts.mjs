// Runs npm scripts concurrently, and prefixes each line of output with the name of its script.
// Usage: node runScripts.mjs SCRIPT...
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

async function runScript(scriptName) {
  const startTimeMs = Date.now();
  const child = spawn(`npm run --silent ${scriptName}`, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`[${scriptName}] ${line}`));
  }
  const [exitCode] = await once(child, 'close');
  return { scriptName, hasPassed: exitCode === 0, durationMs: Date.now() - startTimeMs };
}

const results = await Promise.all(process.argv.slice(2).map(runScript));

console.log();
for (const { durationMs, hasPassed, scriptName } of results) {
  console.log(
    `${scriptName} ${hasPassed ? 'passed' : 'FAILED'} in ${Math.round(durationMs / 1000)} s`,
  );
}
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
