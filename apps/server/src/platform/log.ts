import { type DestinationStream, type Logger, pino } from 'pino';
import { loggable } from './faults';
import type { Settings } from './settings';

const omitted = (): undefined => undefined;

/** One JSON object a line, on standard output unless `destination` is given. */
export function openLog({ LOG_LEVEL }: Settings, destination?: DestinationStream): Logger {
  return pino(
    {
      level: LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // What Fastify and its plugins log: an address or an error's message can name a patient.
      serializers: { req: omitted, res: omitted, err: loggable },
    },
    destination,
  );
}
