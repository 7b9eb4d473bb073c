import type { Invocation } from './input';

export function inspect(invocation: Invocation): unknown {
  throw new Error(`Not built yet: ${invocation.args.join(' ')}`);
}
