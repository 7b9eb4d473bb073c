const messagesOf = (error: unknown): string[] =>
  error instanceof Error ? [error.message, ...messagesOf(error.cause)] : [];

/** One short clause. The library's own message blames npm for everything, and keeps the real one among its causes. */
export function explainFailure(error: unknown): string {
  const [first = 'unknown error', ...causes] = messagesOf(error);
  const text = causes.join('\n');
  const glibc = /GLIBC_([\d.]+)' not found/.exec(text)?.[1];
  const library = /(\S+): cannot open shared object file/.exec(text)?.[1];
  if (glibc) return `it needs glibc ${glibc} or newer`;
  if (library) return `${library} is not installed`;
  if (first.includes('native binding'))
    return `this copy has no window for ${process.platform} ${process.arch}`;
  return first.replace(/\n.*/s, '');
}
