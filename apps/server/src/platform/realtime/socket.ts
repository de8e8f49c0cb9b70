import { EventEmitter } from 'node:events';
import { clientFrame, type Frame, SOCKET_CLOSE } from '@ivf/contract/frames';
import { isStaff } from '@ivf/domain/people';
import { MINUTE_MS } from '@ivf/domain/time/instants';
import type { WebSocket } from 'ws';
import type { Services } from '../feature';
import { Refusal } from '../refusal';
import { patientOf } from '../tokens';
import { asCaller } from '../work';
import { CHANNEL, everyoneAt, homeOf, type Signal } from './signals';

const AUTH_WAIT_MS = 10_000;
/** The app sends four. */
const FRAMES_A_MINUTE = 120;
const GAP = 'gap';

/** Returns what to do with each new socket. */
export async function openSockets(services: Services): Promise<(socket: WebSocket) => void> {
  // Events are named by the id of a clinic, a user or a session.
  const topics = new EventEmitter().setMaxListeners(0);
  await services.database.listen(
    CHANNEL,
    (payload) => {
      const signal = JSON.parse(payload) as Signal;
      if ('endedSession' in signal) return void topics.emit(signal.endedSession);
      for (const id of Object.values(signal.to) as string[]) topics.emit(id, signal.frame);
    },
    () => topics.emit(GAP),
  );

  return (socket) => {
    const send = (frame: Frame): void => socket.send(JSON.stringify(frame));
    const refuse = (): void => socket.close(SOCKET_CLOSE.unauthenticated);
    const resync = (): void => socket.close(SOCKET_CLOSE.resync);
    const deadline = setTimeout(refuse, AUTH_WAIT_MS);
    let greeted = false;
    let minute = { from: performance.now(), frames: 0 };

    function follow(topic: string, listener: (frame: Frame) => void): void {
      if (socket.readyState !== socket.OPEN) return;
      topics.on(topic, listener);
      socket.once('close', () => topics.off(topic, listener));
    }

    async function join(token: string): Promise<void> {
      const caller = await services.tokens.verify(token, services.clock());
      // Before the session is checked, so that a sign-out cannot slip in between.
      follow(caller.sessionId, refuse);
      await asCaller(
        services,
        caller,
        { action: 'socket', writes: false, evenIfLocked: true },
        () => Promise.resolve(),
      );
      clearTimeout(deadline);
      follow(caller.userId, send);
      follow(everyoneAt(caller.clinicId).topic, send);
      follow(isStaff(caller.role) ? caller.clinicId : homeOf(patientOf(caller)).topic, send);
      follow(GAP, resync);
      send({ type: 'ready' });
    }

    socket.once('close', () => clearTimeout(deadline));
    socket.on('message', (data: Buffer) => {
      if (performance.now() - minute.from > MINUTE_MS)
        minute = { from: performance.now(), frames: 0 };
      if (++minute.frames > FRAMES_A_MINUTE) {
        socket.close(SOCKET_CLOSE.badFrame);
        return;
      }
      try {
        const frame = clientFrame.parse(JSON.parse(data.toString()));
        if (frame.type === 'ping') send({ type: 'pong' });
        else if (!greeted) {
          greeted = true;
          join(frame.token).catch((error: unknown) =>
            error instanceof Refusal ? refuse() : resync(),
          );
        }
      } catch {
        socket.close(SOCKET_CLOSE.badFrame);
      }
    });
  };
}
