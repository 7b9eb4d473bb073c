import fc from 'fast-check';

function pathsOf(value, path = []) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...pathsOf(child, [...path, key])]);
}

const junk = fc.oneof(
  fc.constantFrom(undefined, null, '', 'NaN', [], {}, -9999, 1e308, true),
  fc.jsonValue({ maxDepth: 1 }),
);

/** Copies of a JSON body with a few values, at any depth, replaced by junk. */
export const damaged = (body) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsOf(body)), junk), { minLength: 1, maxLength: 6 })
    .map((changes) => {
      const copy = JSON.parse(JSON.stringify(body));
      for (const [path, value] of changes) {
        const parent = path.slice(0, -1).reduce((node, key) => node?.[key], copy);
        if (typeof parent === 'object' && parent !== null)
          parent[path.at(-1)] = value && JSON.parse(JSON.stringify(value));
      }
      return copy;
    });

/** The ways in which a provider fails, as replies for a mock. */
export const FAULTS = {
  'a timeout': 'hang',
  'a 404': { status: 404, body: { title: 'Not Found' } },
  'a 429': { status: 429, body: '' },
  'a 500': { status: 500, body: { title: 'Unexpected Problem' } },
  'an HTML page': { body: '<html><body>Sign in to this network</body></html>' },
  'a cut-off body': { body: '{"properties": {"temperature": {"values": [{"validT' },
  'wrong types': { body: { properties: 'none', features: 7 } },
  'an empty answer': { body: '' },
  'an empty object': { body: {} },
};
