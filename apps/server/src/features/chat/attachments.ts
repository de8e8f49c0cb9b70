import { createHash } from 'node:crypto';
import {
  getAttachment,
  notImageOrPdf,
  unreadablePhoto,
  uploadAttachment,
} from '@ivf/contract/chat';
import type { FileData } from '@ivf/contract/files';
import { fileTypeFromBuffer } from 'file-type';
import { v5 as uuidFromName } from 'uuid';
import { actionOf, handle, handleRaw } from '../../platform/feature';
import { missing, Refusal } from '../../platform/refusal';
import { asCaller } from '../../platform/work';
import { ofPatient } from '../plans/owner';
import { plainPhoto } from './photos';

const PHOTOS = /^image\/(jpeg|a?png|gif|webp|heic|heif|avif|tiff)/;

/** Judged by its first bytes, and named for what it then is. */
async function fitToShare({ name, bytes }: FileData): Promise<FileData> {
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  const stem =
    Array.from(name.replace(/\.\w+$|\p{C}/gu, ''))
      .slice(0, 100)
      .join('') || 'file';
  if (mime === 'application/pdf') return { name: `${stem}.pdf`, type: mime, bytes };
  if (!PHOTOS.test(mime)) throw new Refusal(notImageOrPdf);
  const photo = await plainPhoto(bytes).catch(() => {
    throw new Refusal(unreadablePhoto);
  });
  return { name: `${stem}.jpg`, type: 'image/jpeg', bytes: photo };
}

export const upload = handleRaw(
  uploadAttachment,
  async ({ services, caller }, { params, file }) => {
    const deed = { action: actionOf(uploadAttachment), subjectId: params.id };
    const patient = await asCaller(services, caller(), { ...deed, writes: false }, (work) =>
      work.patient(params.id),
    );
    // Between transactions, since a photo can take seconds.
    const shared = await fitToShare(file);
    const senderId = caller().userId;
    // From the content, so that an upload whose reply was lost is stored once.
    const id = uuidFromName(
      createHash('sha256')
        .update(senderId + shared.name)
        .update(file.bytes)
        .digest(),
      patient.id,
    );
    await asCaller(services, caller(), { ...deed, writes: true }, ({ db }) =>
      db
        .insertInto('attachments')
        .values({ id, senderId, ...ofPatient(patient), ...shared })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return { id, ...shared };
  },
);

export const download = handle(getAttachment, async (work, { params }) => {
  const attachment = await work.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(missing);
  await work.patient(attachment.patientId);
  return attachment;
});
