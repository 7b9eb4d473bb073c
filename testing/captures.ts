import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Recorded provider responses are kept outside the repository. Tests that need them skip without them. */
export const CAPTURES = process.env.CAPTURES_DIR ?? path.resolve(__dirname, '../../shared/captures');

export const hasCaptures = existsSync(CAPTURES);

export const captureText = (name) => readFileSync(path.join(CAPTURES, name), 'utf8');

export const captureJson = (name) => JSON.parse(captureText(name));
