import { randomUUID } from 'node:crypto';
import { register } from '@ivf/contract/auth';
import { createCycle } from '@ivf/contract/cycles';
import { createMedication, stopMedication } from '@ivf/contract/medications';
import { createInvite } from '@ivf/contract/patients';
import { toInstant } from '@ivf/domain/time/instants';
import { wallClock } from '@ivf/domain/time/zones';
import {
  cleanup,
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { apiAt } from '../../src/data/client';
import { useSession } from '../../src/data/session';
import { system } from './notifications';

export const PASSWORD = 'correct horse battery';
export const SERVER_URL = process.env.SERVER_URL;

configure({ asyncUtilTimeout: 20_000 });

// The server's replies and frames come when they come, as on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  const { connection } = useSession.getState();
  await cleanup();
  await waitFor(() => expect(connection?.queries.isFetching() ?? 0).toBe(0));
  await connection?.signOut();
  connection?.queries.clear();
  Object.assign(system, { status: 'granted', exact: true });
});

const as = (accessToken) => apiAt({ fetch }, SERVER_URL, { accessToken: () => accessToken });

export function inviteSomeone(role, displayName) {
  return as(process.env.MANAGER_TOKEN)(createInvite, {
    body: { email: `${randomUUID()}@example.org`, role, displayName },
  });
}

async function join(role, displayName) {
  const { code } = await inviteSomeone(role, displayName);
  const { user, accessToken } = await as(null)(register, {
    body: { code, displayName, password: PASSWORD, consent: true },
  });
  return { ...user, api: as(accessToken) };
}

/** A nurse, and a patient with an injection every six hours, the next in half an hour. */
export async function inTreatment() {
  const [nurse, patient] = [
    await join('nurse', 'Nora'),
    await join('patient', `Pat ${randomUUID().slice(0, 8)}`),
  ];
  const moments = [0.5, 6.5, 12.5, 18.5].map((hours) =>
    wallClock(toInstant(Date.now() + hours * 3_600_000), process.env.ZONE),
  );
  const [startDate, times] = [moments[0].date, moments.map(({ time }) => time)];
  const cycle = await nurse.api(createCycle, {
    params: patient,
    body: { name: 'IVF 1', startDate },
  });
  const drug = {
    name: 'Gonal-f',
    dose: 150,
    unit: 'IU',
    route: 'injection',
    method: 'subcutaneous',
    windowMin: 60,
  };
  const medication = await nurse.api(createMedication, {
    params: cycle,
    body: { ...drug, times, startDate, endDate: null, pastDoses: 'next' },
  });
  return {
    nurse,
    patient,
    cycle,
    stop: () => nurse.api(stopMedication, { params: medication, body: { reason: 'Done' } }),
  };
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const openTab = async (title) =>
  fireEvent.press(await screen.findByRole(/button|tab/, { name: new RegExp(`^[\\d ]*${title}`) }));
export const sees = (text) => waitFor(() => expect(screen.queryAllByText(text)).not.toEqual([]));

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ email }) {
  await render(<App />);
  await fill({ "Your clinic's web address": SERVER_URL, Email: email, Password: PASSWORD });
  await press('Sign in');
}

const listeners = new Set();
AppState.addEventListener = (_, listener) => (
  listeners.add(listener),
  { remove: () => listeners.delete(listener) }
);

export const becomes = (state) => act(() => listeners.forEach((listener) => listener(state)));
