import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  getAttachment,
  getThread,
  listThreads,
  sendMessage,
  sendReceipts,
  uploadAttachment,
} from '@ivf/contract/chat';
import { MAX_FILE_BYTES } from '@ivf/contract/files';
import { listNotifications } from '@ivf/contract/notifications';
import { getToday } from '@ivf/contract/plan';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness';

const { call, send, newClinic, travel, close } = await startTestServer();
afterAll(close);

const say = (who, patient, body, more = {}) =>
  call(who, sendMessage, {
    params: { id: patient.userId },
    body: { clientId: randomUUID(), body, ...more },
  });
const thread = (who, patient, query = {}) =>
  call(who, getThread, { params: { id: patient.userId }, query });
const inbox = async (who) => (await call(who, listThreads, {})).items;
const read = (who, patient, seq) =>
  call(who, sendReceipts, { body: { threads: [{ id: patient.userId, seq, read: true }] } });

test('a message that is resent, twice at once, is one row and one notice with the same id', async () => {
  const { nurse, patient } = await newClinic();
  const again = { clientId: randomUUID() };
  const replies = [
    await say(nurse, patient, 'Hello', again),
    ...(await Promise.all([1, 2].map(() => say(nurse, patient, 'Hello', again)))),
  ];
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await thread(patient, patient)).items).toHaveLength(1);
  const notices = (await call(patient, listNotifications, {})).items;
  expect(notices).toMatchObject([{ kind: 'message', title: 'You have a new message' }]);
  expect(JSON.stringify(notices)).not.toContain('Hello');
  expect((await call(patient, getToday, {})).unreadCount).toBe(1);
});

test("unread threads come first, and a manager's reading marks nothing read", async () => {
  const { nurse, manager, patient, join } = await newClinic();
  const [second, silent] = [await join('patient', 'Second'), await join('patient', 'Silent')];
  await travel('2027-05-10 07:01');
  await say(patient, patient, 'Is this normal?');
  await travel('2027-05-10 07:02');
  await say(nurse, second, 'See you tomorrow');
  await read(manager, patient, 1);
  expect(await inbox(nurse)).toMatchObject([
    { id: patient.userId, unreadCount: 1, lastReplyBy: null },
    { id: second.userId, unreadCount: 0, lastReplyBy: 'Nora Nurse' },
    { id: silent.userId, lastMessage: null },
  ]);
  expect((await thread(patient, patient)).progress.clinic).toEqual({ deliveredSeq: 1, readSeq: 0 });

  await read(nurse, patient, 99);
  expect((await thread(patient, patient)).items[0].readAt).not.toBeNull();
  expect((await inbox(nurse)).map(({ id }) => id)).toEqual([
    second.userId,
    patient.userId,
    silent.userId,
  ]);
  await say(patient, patient, 'One more');
  expect((await inbox(nurse))[0]).toMatchObject({ id: patient.userId, unreadCount: 1 });
  expect(await inbox(second)).toMatchObject([{ patientId: second.userId, unreadCount: 1 }]);
});

test('a long thread loads in pages, forward and back', async () => {
  const { patient } = await newClinic();
  for (const body of 'abcde') await say(patient, patient, body);
  const bodies = async (query) =>
    (await thread(patient, patient, query)).items.map(({ body }) => body).join('');
  expect(await bodies({ after: 2 })).toBe('cde');
  expect(await bodies({ before: 999, limit: 2 })).toBe('de');
  expect(await bodies({ before: 4, limit: 2 })).toBe('bc');
  expect(await bodies({ before: 2, limit: 2 })).toBe('a');
  expect(await bodies({ cursor: (await thread(patient, patient, { limit: 3 })).next })).toBe('de');
});

describe('an attachment', () => {
  const upload = (who, bytes, name = 'scan.png') =>
    send(who, uploadAttachment, {
      params: { id: who.userId },
      file: { name, type: 'image/png', bytes },
    });
  const pdf = (size) => Buffer.from('%PDF-1.4\n'.padEnd(size));
  const heic = readFileSync(new URL('../../../test/fixtures/portrait.heic', import.meta.url));
  const turned = () =>
    sharp({ create: { width: 96, height: 64, channels: 3, background: 'red' } })
      .jpeg()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();

  test.each([
    ['HEIC', async () => heic],
    ['JPEG', turned],
  ])('a portrait %s with a location becomes an upright JPEG with none', async (_, photo) => {
    const { nurse, patient } = await newClinic();
    const bytes = await photo();
    expect((await sharp(bytes).metadata()).exif).toBeDefined();
    const { id } = (await upload(patient, bytes)).json();
    const message = await say(patient, patient, '', { attachmentId: id });
    expect(message.attachmentUrl).toBe(`/api/attachments/${id}`);
    const file = await call(nurse, getAttachment, { params: { id } });
    const { format, width, height, exif, xmp } = await sharp(file.bytes).metadata();
    expect([file.name, format, width, height, exif, xmp]).toEqual([
      'scan.jpg',
      'jpeg',
      64,
      96,
      undefined,
      undefined,
    ]);
  });

  test('is judged by its content and its exact size, and is stored once', async () => {
    const { patient } = await newClinic();
    const full = await upload(patient, pdf(MAX_FILE_BYTES), 'résumé; 1.exe');
    expect(full.json()).toMatchObject({ name: 'résumé; 1.pdf', type: 'application/pdf' });
    expect((await upload(patient, pdf(MAX_FILE_BYTES + 1))).json()).toMatchObject({
      status: 413,
      detail: 'File too large',
    });
    expect((await upload(patient, Buffer.from('<svg onload="alert(1)"/>'))).statusCode).toBe(415);
    expect((await upload(patient, Buffer.alloc(0))).statusCode).toBe(415);
    expect((await upload(patient, heic.subarray(0, heic.indexOf('mdat') + 8))).json().code).toBe(
      'unreadable_photo',
    );
    expect((await upload(patient, pdf(50))).json().id).toBe(
      (await upload(patient, pdf(50))).json().id,
    );
  });

  test("is for the thread's members alone", async () => {
    const { nurse, patient, join } = await newClinic();
    const [other, elsewhere] = [await join('patient', 'Other'), await newClinic()];
    const { id } = (await upload(patient, pdf(50))).json();
    for (const who of [other, elsewhere.nurse])
      expect((await send(who, getAttachment, { params: { id } })).statusCode).toBe(404);
    await expect(say(nurse, other, '', { attachmentId: id })).rejects.toThrow('attachmentId');
  });
});
