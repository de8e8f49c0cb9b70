import { type Instant, toInstant } from '@ivf/domain/time/instants';

/** The server's only source of time. */
export type Clock = () => Instant;

export const systemClock: Clock = () => toInstant(Date.now());
