import { randomUUID } from 'node:crypto';

const BY_FORMAT = { date: '2027-05-10', 'date-time': '2027-05-12T12:00:00Z' };

export const branchesOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== 'null') ?? [schema];

/** The least value that fits a JSON schema. `known` may give the value of a field by its name. */
export function sampleOf(given, known, name = '') {
  const value = known(name);
  if (value !== undefined) return value;
  const [schema] = branchesOf(given);
  if (schema.anyOf || schema.oneOf) return sampleOf(schema, known, name);
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [
          key,
          sampleOf(schema.properties?.[key] ?? schema.additionalProperties, known, key),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () => sampleOf(schema.items, known));
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      if (/id$/.test(schema.format)) return randomUUID();
      if (schema.format in BY_FORMAT) return BY_FORMAT[schema.format];
      return schema.pattern && new RegExp(schema.pattern, 'u').test('20:00') ? '20:00' : 'Sample';
  }
}
