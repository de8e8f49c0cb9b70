import { type FileData, fileTooLarge } from '@ivf/contract/files';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../refusal';

const NO_FILE = 'Send one file, as multipart form data, in the field "file"';

export async function receiveFile(request: FastifyRequest): Promise<FileData> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') {
      return { name: part.filename, type: part.mimetype, bytes: await part.toBuffer() };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(fileTooLarge);
    }
  }
  throw invalidField('file', NO_FILE);
}

export function sendFile(reply: FastifyReply, { name, type, bytes }: FileData): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', contentDisposition(name))
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}
