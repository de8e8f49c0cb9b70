import { expect, test } from 'vitest';

const modules = import.meta.glob(['./**/*.ts', '!./**/*.test.ts'], { eager: true });
const catalogues = Object.values(modules)
  .flatMap(Object.entries)
  .filter(([, one]) => one.en && one.es);
const leavesOf = (node) =>
  typeof node === 'object' ? Object.values(node).flatMap(leavesOf) : [node];

test.each(catalogues)(
  'every message of %s says something, and names what it is given',
  (_, { en, es }) => {
    expect(leavesOf(es)).toHaveLength(leavesOf(en).length);
    for (const message of leavesOf([en, es])) {
      expect(typeof message === 'string' ? message : message(41, 0)).toMatch(
        typeof message === 'string' ? /\p{L}/u : /4[12]/,
      );
    }
  },
);
