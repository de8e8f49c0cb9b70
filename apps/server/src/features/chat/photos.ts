import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';

const LONGEST_SIDE = 2048;
/** Above any phone's camera, and far below what a small file can claim to unpack to. */
const INPUT = { limitInputPixels: 100_000_000 };

const HEIC_WORKER = `
  const { parentPort, workerData: { library, buffer } } = require('node:worker_threads');
  require(library)({ buffer, format: 'JPEG', quality: 0.9 }).then((jpeg) => parentPort.postMessage(jpeg));`;

let converting: Promise<unknown> = Promise.resolve();

/** sharp cannot decode HEIC. The library that can blocks for seconds, so it gets a thread, one at a time. */
function fromHeic(buffer: Uint8Array): Promise<Uint8Array> {
  const converted = converting.then(async () => {
    const library = createRequire(import.meta.url).resolve('heic-convert');
    const worker = new Worker(HEIC_WORKER, {
      eval: true,
      stdout: true,
      workerData: { library, buffer },
    });
    const [jpeg] = (await once(worker, 'message').finally(() => void worker.terminate())) as [
      Uint8Array,
    ];
    return jpeg;
  });
  converting = converted.catch(() => undefined);
  return converted;
}

/** An upright JPEG with no location or other metadata, which every platform can show. */
export async function plainPhoto(bytes: Uint8Array): Promise<Uint8Array> {
  const { compression } = await sharp(bytes, INPUT).metadata();
  return sharp(compression === 'hevc' ? await fromHeic(bytes) : bytes, INPUT)
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}
