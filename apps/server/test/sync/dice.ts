import { createHash } from 'node:crypto';

/** The same throws for the same name, unless SEED asks for others. */
export function dice(name) {
  let thrown = 0;
  const below = (limit) =>
    createHash('sha256')
      .update(`${process.env.SEED ?? 2027} ${name} ${thrown++}`)
      .digest()
      .readUInt32BE() % limit;
  return { below, pick: (options) => options[below(options.length)] };
}
