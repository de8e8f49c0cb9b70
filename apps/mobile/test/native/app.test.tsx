import { getThread } from '@ivf/contract/chat';
import { logDose } from '@ivf/contract/doses';
import { getPlan } from '@ivf/contract/plan';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { authenticateAsync } from 'expo-local-authentication';
import { AndroidNotificationVisibility } from 'expo-notifications';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createMMKV, disk } from 'react-native-mmkv';
import { App } from '../../src/App';
import { syncUnseen } from '../../src/data/session';
import { syncInBackground } from '../../src/device/background';
import { saveFile } from '../../src/device/files';
import { answer, system } from './notifications';
import {
  becomes,
  fill,
  inTreatment,
  inviteSomeone,
  openTab,
  PASSWORD,
  press,
  sees,
  SERVER_URL,
  signIn,
} from './support';

const alarms = () =>
  [...system.pending.values()].sort((one, other) => one.trigger.date - other.trigger.date);
const armed = (count) => waitFor(() => expect(system.pending.size).toBe(count));
const stored = () => [...disk.values()].join();

describe('reminders', () => {
  test('are fifty alarms at most, Taken logs its dose, and a stop takes them all away', async () => {
    const { patient, stop } = await inTreatment();
    await signIn(patient);
    await armed(50);
    expect(alarms()[0]).toMatchObject({
      content: {
        title: 'Time for your dose',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: 'takenOrSnooze',
      },
      trigger: { channelId: 'reminders', delivery: 'alarmClock' },
    });
    expect(alarms().map(({ content }) => content.title)).toContain('Open the app');
    expect(system.channels.get('reminders').lockscreenVisibility).toBe(
      AndroidNotificationVisibility.PRIVATE,
    );

    await act(() => answer(alarms()[0], 'taken'));
    await waitFor(async () =>
      expect((await patient.api(getPlan, {})).doses[0].logState).toBe('taken'),
    );
    await stop();
    await armed(0);
  });

  test('are asked for, and on Android set again once they may be exact', async () => {
    Object.assign(system, { status: 'undetermined', exact: false });
    await signIn((await inTreatment()).patient);
    await sees(/^Notifications are off/);
    await press('Settings');
    await press(/^Allow/);
    await armed(50);
    if (Platform.OS === 'android') {
      expect(alarms().some(({ exact }) => exact)).toBe(false);
      await press(/^Allow/);
    }
    await waitFor(() => expect(alarms().filter(({ exact }) => exact)).toHaveLength(50));
  });

  test('that the system lost come back, and a stop is fetched with no screen open', async () => {
    const { patient, stop } = await inTreatment();
    await signIn(patient);
    await armed(50);
    system.pending.clear();
    await becomes('active');
    await armed(50);

    await screen.unmount();
    await stop();
    expect(alarms()).toHaveLength(50);
    syncInBackground(syncUnseen);
    await defineTask.mock.calls[0][1]();
    expect(alarms()).toEqual([]);
  });
});

test('a patient confirms, logs, writes and signs out, with her data encrypted meanwhile', async () => {
  const { patient, nurse } = await inTreatment();
  await signIn(patient);
  await press('I have read this');
  await press('Skip, snooze or details');
  await press('Left thigh', 'radio');
  await press('Mark as taken');
  await press('Back');
  for (const [link, text] of [
    ['Results', /^Results appear here/],
    ['Supplies', 'Not counted'],
  ]) {
    await press(link);
    await sees(text);
    await press('Back');
  }
  await openTab('Timeline');
  await sees('Taken');
  await openTab('Chat');
  await fill({ Message: 'Hello' });
  await press('Send');
  await waitFor(async () => {
    expect(await patient.api(getPlan, {})).toMatchObject({
      updates: [],
      sites: [{ site: 'thigh_left' }],
    });
    expect((await nurse.api(getThread, { params: patient })).items).toMatchObject([
      { body: 'Hello' },
    ]);
  });

  expect(stored()).toContain('Gonal-f');
  expect(createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: await getItemAsync('storage-key') }),
  );
  await saveFile({ name: 'plan.pdf', type: 'application/pdf', bytes: new Uint8Array([1]) });
  const shared = () => new File(shareAsync.mock.calls[0][0]).exists;
  expect(shared()).toBe(true);
  await openTab('Profile');
  await press('Sign out');
  await waitFor(() =>
    expect([stored().includes('Gonal-f'), alarms(), shared()]).toEqual([false, [], false]),
  );
});

test('the unlock gate hides her screens and their preview', async () => {
  const { patient } = await inTreatment();
  await signIn(patient);
  await openTab('Profile');
  await press('Ask to unlock when the app opens', 'checkbox');
  await waitFor(() =>
    expect(
      Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
    ).toHaveBeenCalled(),
  );

  authenticateAsync.mockResolvedValueOnce({ success: false });
  await becomes('background');
  await becomes('active');
  expect(screen.queryByText(patient.displayName)).toBeNull();
  await press('Unlock');
  await sees(patient.displayName);
});

test("an invite's QR code gives the server's address, for her to confirm", async () => {
  const { code } = await inviteSomeone('patient', 'Quinn');
  await render(<App />);
  await press('I have an invite code');
  await press("Scan the invite's QR code");
  await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {
    data: `${SERVER_URL}/invite?code=${code}`,
  });
  expect(screen.getByLabelText("Your clinic's web address")).toHaveDisplayValue(SERVER_URL);
  await fill({ 'Your name': 'Quinn', 'New password': PASSWORD });
  await press(/^I agree/, 'checkbox');
  await press('Create account');
  await sees('Nothing scheduled today');
});

test('a nurse reads each part of a record and changes a dose, and her phone keeps none of it', async () => {
  const { nurse, patient } = await inTreatment();
  const [dose] = (await patient.api(getPlan, {})).doses;
  await patient.api(logDose, { params: dose, body: { clientId: dose.id, state: 'taken' } });
  await signIn(nurse);
  for (const tab of ['Worklist', 'Inbox', 'Patients', 'Dashboard']) await openTab(tab);
  await press(new RegExp(patient.displayName));
  for (const [part, text] of Object.entries({
    Monitoring: 'Enter values',
    Results: 'Outcome',
    'Dose log': /^Taken /,
    'At home': 'Supplies',
    Cycles: 'New cycle',
    Plan: 'By day',
  })) {
    await press(part, 'radio');
    await sees(text);
  }
  await press('Afternoon update');
  await fill({ 'Gonal-f (IU)': '225' });
  await press('Publish update');
  await press('Send to her');
  await waitFor(async () => expect((await patient.api(getPlan, {})).doses[1].dose).toBe(225));
  expect(stored()).not.toMatch(/Gonal|Pat /);
});
