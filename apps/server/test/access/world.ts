import { actionOf } from '../../src/platform/feature';
import { FIELDS, FURNISHING, INPUTS } from './inputs';
import { catalogueOf, rowsOf } from './rows';
import { sampleOf } from './samples';
import { ACCESS } from './table';

export const HER_NAME = 'Quilla Vantongeren';

/** Each route of the OpenAPI document, under a key such as `POST /cycles/:id/notes`. */
export async function operationsOf(server) {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();
  const routes = server.services.features.flatMap(({ routes = [] }) =>
    routes.map(({ route }) => route),
  );
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
        const key = `${method.toUpperCase()} ${path.slice('/api'.length).replace(/\{(\w+)\}/g, ':$1')}`;
        const schemaOf = (place) => {
          const here = parameters.filter((one) => one.in === place);
          const properties = Object.fromEntries(here.map(({ name, schema }) => [name, schema]));
          return {
            type: 'object',
            properties,
            required: here.filter((one) => one.required).map(({ name }) => name),
          };
        };
        const body = requestBody?.content['application/json']?.schema;
        const route = routes.find((one) => actionOf(one) === key);
        return [key, { route, params: schemaOf('path'), query: schemaOf('query'), body }];
      }),
    ),
  );
}

/** A clinic with someone in each role and one of every record, and a valid call of every route. */
export async function newWorld(server, name = HER_NAME) {
  const clinic = await server.newClinic('2027-05-10 07:00', name);
  const { patient, nurse, manager } = clinic;
  const people = {
    patient,
    nurse,
    manager,
    doctor: await clinic.join('doctor', 'Dana Doctor'),
    partner: await clinic.addPartner(),
  };
  const operations = await operationsOf(server);
  const db = () => server.services.database.root;
  const tables = await catalogueOf(db(), patient);
  const world = {
    server,
    clinic,
    people,
    name,
    operations,
    tables,
    db,
    idsFor,
    inputOf,
    call,
    run,
  };

  /** The newest record in each table that is the caller's, the patient's or else the clinic's. */
  async function idsFor(caller) {
    const newest = tables
      .filter(({ has, hers, herClinics }) => has('id') && (hers || herClinics))
      .map(({ name: table, has, hers, herClinics }) => {
        const whose = has('user_id') ? `user_id = '${caller.userId}'` : (hers ?? herClinics);
        return `(select id::text from ${table} where ${whose} order by ctid desc limit 1) as ${table}`;
      });
    const [ids] = await rowsOf(db(), `select ${newest}`);
    return {
      ...ids,
      threads: patient.userId,
      staff: nurse.userId,
      nurses: nurse.userId,
      sessions: caller.sessionId,
    };
  }

  /** `/cycles/:id` and `cycleId` both get the id of a row of `cycles`. */
  async function inputOf(key, caller) {
    const [{ route, query, body }, ids] = [operations[key], await idsFor(caller)];
    const idIn = (words) => ids[words.replace(/-|(?=[A-Z])/g, '_').toLowerCase()];
    const known = (field) =>
      FIELDS[field]?.(world) ?? (/Id$/.test(field) ? idIn(field.replace(/Id$/, 's')) : undefined);
    const params = Array.from(route.path.matchAll(/([\w-]+)\/:(\w+)/g), ([, table, param]) => [
      param,
      idIn(table),
    ]);
    const { table, ...given } = (await INPUTS[key]?.({ ...world, ids, caller })) ?? {};
    const input = {
      ...given,
      params: { ...Object.fromEntries(params), ...(table && { id: ids[table] }), ...given.params },
      query: {
        ...sampleOf(query, known),
        ...(query.properties.patientId && { patientId: patient.userId }),
        ...given.query,
      },
      body: body && { ...sampleOf(body, known), ...given.body },
    };
    if (Object.values(input.params).some((id) => !id)) {
      throw new Error(
        `No record for ${key}: add the route that makes one to FURNISHING, or its table to INPUTS`,
      );
    }
    return { input, known };
  }

  /** As the first role that may. */
  async function call(key, caller = people[ACCESS[key][0]], body = undefined) {
    const { input } = await inputOf(key, caller);
    return server.call(caller, operations[key].route, { ...input, body: body ?? input.body });
  }

  function run(step) {
    return typeof step === 'string' ? call(step) : step(world);
  }

  for (const step of FURNISHING) await world.run(step);
  return world;
}
