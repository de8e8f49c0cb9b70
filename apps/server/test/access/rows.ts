import { sql } from 'kysely';
import { tablesOf } from '../../src/platform/database/catalog';

export const rowsOf = async (db, text) => (await sql.raw(text).execute(db.withoutPlugins())).rows;

/** Every table, with SQL conditions for the rows of one patient and of one clinic, where it can say. */
export async function catalogueOf(db, { userId, clinicId }) {
  return (await tablesOf(db)).map((table) => {
    const has = (column) => table.columns.some(({ name }) => name === column);
    const owner = ['users', 'patients'].includes(table.name)
      ? 'id'
      : ['patient_id', 'user_id'].find(has);
    const clinic = table.name === 'clinics' ? 'id' : ['clinic_id'].find(has);
    return {
      ...table,
      has,
      hers: owner && `${owner} = '${userId}'`,
      herClinics: clinic && `${clinic} = '${clinicId}'`,
    };
  });
}

/** Names each version of each row that the condition picks, so any write changes it. */
export async function fingerprint(db, tables, whose: 'hers' | 'herClinics') {
  const parts = tables
    .filter((table) => table[whose])
    .map(
      (table) =>
        `select '${table.name}' as name, string_agg(ctid::text, '' order by ctid) as places from ${table.name} where ${table[whose]}`,
    );
  return rowsOf(db, `${parts.join(' union all ')} order by name`);
}

/** How many rows, in any table, hold this id in a column of ids. */
export async function pointersTo(db, tables, id) {
  const rows = tables.flatMap(({ name, columns }) =>
    columns
      .filter(({ type }) => type === 'uuid')
      .map((column) => `select from ${name} where "${column.name}" = '${id}'`),
  );
  return (await rowsOf(db, rows.join(' union all '))).length;
}

const BY_TYPE: [RegExp, string][] = [
  [/\[\]$|^json/, "'{}'"],
  [/^uuid/, 'gen_random_uuid()'],
  [/^(timestamp|date)/, "'2027-05-10'"],
  [/int|numeric|double|boolean/, "'1'"],
];

/** Gives each table that has no row of hers, or of her clinic, an invented one that quotes her name. */
export async function fillEveryTable(db, tables, patient, name) {
  const byName = (wanted) => tables.find((table) => table.name === wanted);
  const ours = (table) => table.hers ?? table.herClinics ?? 'true';

  async function fill(table) {
    if ((await rowsOf(db, `select from ${table.name} where ${ours(table)}`)).length > 0) return;
    const columns = await rowsOf(
      db,
      `select attname as name, format_type(atttypid, null) as type, confrelid::regclass::text as parent,
              (select attname from pg_attribute as key
               where key.attrelid = confrelid and key.attnum = confkey[array_position(conkey, own.attnum)]) as key
       from pg_attribute as own
       left join pg_constraint on conrelid = attrelid and attnum = any (conkey) and contype = 'f'
       where attrelid = '${table.name}'::regclass and attnum > 0 and not attisdropped and attidentity = ''
         and (attnotnull and not atthasdef or attname in ('patient_id', 'user_id'))`,
    );
    const known = {
      clinic_id: patient.clinicId,
      patient_id: patient.userId,
      user_id: patient.userId,
    };
    const values = {};
    for (const { name: column, type, parent, key } of columns) {
      if (column in known) values[column] = `'${known[column]}'`;
      else if (parent === 'users')
        values[column] = `(select id from users where role = 'nurse' limit 1)`;
      else if (parent) {
        await fill(byName(parent));
        values[column] = `(select "${key}" from ${parent} where ${ours(byName(parent))} limit 1)`;
      } else {
        const text = table.hers ? `'${name}'` : "'text'";
        values[column] = BY_TYPE.find(([kind]) => kind.test(type))?.[1] ?? text;
      }
    }
    const names = Object.keys(values).map((column) => `"${column}"`);
    await rowsOf(db, `insert into ${table.name} (${names}) values (${Object.values(values)})`);
  }

  for (const table of tables) await fill(table);
}
