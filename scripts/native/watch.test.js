import fs from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, it } from '@jest/globals';
import * as z from 'zod/mini';

import { GLANCE_VERSION, glanceSchema } from '@/domain/glance';

import { root } from './project';

registerDynamicLanguage({ swift });

const folder = path.join(root, 'targets/watch');
const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
const treeOf = (source) => parse('swift', source).root();

// The parser recovers from a mistake with an ERROR node, or by making up the missing token with no text.
const mistakesIn = (node) =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(mistakesIn);

it.each(fs.readdirSync(folder).filter((file) => file.endsWith('.swift')))('%s parses', (file) => {
  expect(mistakesIn(treeOf(read(file)))).toEqual([]);
});

it.each(['struct A { let a: Int', 'let a = f(1, 2\n', 'func (: {}'])('the parser refuses %j', (source) => {
  expect(mistakesIn(treeOf(source))).not.toEqual([]);
});

/** `{ struct: [[field, type], …] }` for the stored properties, which are what Decodable reads. */
const structs = Object.fromEntries(
  treeOf(read('Glance.swift'))
    .findAll({ rule: { kind: 'class_declaration' } })
    .map((struct) => [
      struct.field('name').text(),
      [...struct.text().matchAll(/^ {2}(?:let|var) (\w+): (\S+)$/gm)].map(([, field, type]) => [field, type]),
    ]),
);

const JSON_TYPES = { String: 'string', Bool: 'boolean', Int: 'number', Double: 'number' };

const withoutNull = (schema) => schema.anyOf?.[0] ?? { ...schema, type: [schema.type].flat()[0] };

/** Where a Swift type could not decode what the schema allows. */
function mismatches(type, schema, at) {
  if (!schema) return [`${at} is not in the snapshot`];
  if (type.endsWith('?')) return mismatches(type.slice(0, -1), withoutNull(schema), at);
  if (type.startsWith('[')) return mismatches(type.slice(1, -1), schema.items, `${at}[]`);
  if (schema.type !== (JSON_TYPES[type] ?? 'object')) return [`${at} is not always ${type}`];
  if (type in JSON_TYPES) return [];
  expect(structs[type].length).toBeGreaterThan(0);
  return structs[type].flatMap(([field, inner]) =>
    mismatches(inner, schema.properties[field], `${at}.${field}`),
  );
}

it('decodes only fields that the snapshot has, with their types', () => {
  expect(mismatches('Glance', z.toJSONSchema(glanceSchema), 'glance')).toEqual([]);
});

it('would notice a field that is renamed or becomes nullable', () => {
  const changed = z.extend(z.omit(glanceSchema, { colors: true }), { version: z.nullable(z.number()) });
  expect(mismatches('Glance', z.toJSONSchema(changed), 'glance')).toEqual([
    'glance.version is not always Int',
    'glance.colors is not in the snapshot',
  ]);
});

it('expects the version that the phone writes', () => {
  expect(read('Glance.swift')).toContain(`supportedVersion = ${GLANCE_VERSION}\n`);
});
