import type { Feature } from '../../platform/feature';
import { download, upload } from './attachments';
import { readThread, send } from './messages';
import { chatSchema } from './tables';
import { inbox, receipts } from './threads';

export const chat: Feature = {
  migrations: [chatSchema],
  routes: [inbox, receipts, readThread, send, upload, download],
};
