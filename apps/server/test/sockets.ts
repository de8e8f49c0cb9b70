import { once } from 'node:events';
import WebSocket from 'ws';

/** A socket to the test server, with the frames that it has had and the code that closed it. */
export async function connect(url: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  const send = (frame) => socket.send(JSON.stringify(frame));
  return { socket, frames, closed, send };
}

export async function connectAs(url: string, token: string) {
  const line = await connect(url);
  line.send({ type: 'auth', token });
  await Promise.race([once(line.socket, 'message'), line.closed]);
  return line;
}
