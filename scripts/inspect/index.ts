// Prints as JSON how the app reads a saved response or file. See docs/data-sources.md.
import { parseArgs } from 'node:util';

import type { Invocation } from './input';

const COMMANDS: Record<string, () => Promise<{ inspect(invocation: Invocation): unknown }>> = {
  forecast: () => import('./forecast'),
  alerts: () => import('./alerts'),
  station: () => import('./station'),
  records: () => import('./records'),
};

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { zone: text, now: text, alerts: text },
  });
  const [name = '', ...args] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? await COMMANDS[name]?.() : undefined;
  if (!command) throw new Error(`Name one of: ${Object.keys(COMMANDS).join(', ')}`);
  console.log(JSON.stringify(await command.inspect({ args, options: values }), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message.split('\n')[0]);
  process.exitCode = 1;
});
