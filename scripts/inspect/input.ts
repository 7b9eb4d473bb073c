import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Invocation {
  args: string[];
  options: { zone?: string; now?: string; alerts?: string };
}

export function readBytes(file: string | undefined): Uint8Array {
  if (!file) throw new Error('Name the file to read');
  // npm runs scripts from the project's root, and notes where the user was.
  return readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
}

export const readText = (file: string | undefined): string => new TextDecoder().decode(readBytes(file));

export function readJson(file: string | undefined): unknown {
  const text = readText(file);
  try {
    return JSON.parse(text);
  } catch {
    throw new Error(`${file} is not JSON, or is cut off`);
  }
}

export function choose<T>(what: string, choices: Record<string, T>, name = ''): T {
  const choice = Object.hasOwn(choices, name) ? choices[name] : undefined;
  if (!choice) throw new Error(`The ${what} must be one of: ${Object.keys(choices).join(', ')}`);
  return choice;
}

export function nowOf({ options }: Invocation): number {
  const now = /^\d{4}-.*T.*(Z|[+-]\d\d:?\d\d)$/i.test(options.now ?? '')
    ? Date.parse(options.now ?? '')
    : NaN;
  if (Number.isNaN(now))
    throw new Error('--now must be an ISO time with its offset, such as 2026-08-12T20:30Z');
  return now;
}

export const isoTime = (time: number | null): string | null =>
  time === null ? null : new Date(time).toISOString();
