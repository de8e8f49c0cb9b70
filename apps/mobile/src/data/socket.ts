import { type ClientFrame, type Frame, frame, SOCKET_CLOSE } from '@ivf/contract/frames';

const HEARTBEAT_MS = 15_000;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface SocketParts {
  open: () => WebSocket;
  accessToken: () => string;
  onFrame: (frame: Frame) => void;
  onLive: (live: boolean) => void;
  /** The token was refused: the next attempt needs a new one. */
  onRefused: () => void;
  /** Frames may have been missed, so everything is to be fetched again. */
  catchUp: () => void;
}

/** Keeps a socket open, and polls while there is none. Returns the function that stops it. */
export function keepSocket(parts: SocketParts): () => void {
  let socket: WebSocket;
  let live = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const poll = setInterval(() => {
    if (!live) parts.catchUp();
  }, POLL_MS);

  function after(ms: number, task: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(task, ms);
  }

  function send(message: ClientFrame): void {
    socket.send(JSON.stringify(message));
  }

  function hangUp(): void {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    parts.onLive((live = false));
  }

  function retry(): void {
    hangUp();
    // The spread keeps every phone from coming back at once after a restart.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    after((wait * (1 + Math.random())) / 2, connect);
  }

  function receive(message: Frame): void {
    after(HEARTBEAT_MS, () => {
      send({ type: 'ping' });
      after(HEARTBEAT_MS, retry);
    });
    if (message.type === 'ready') {
      failures = 0;
      parts.onLive((live = true));
      parts.catchUp();
    } else if (message.type !== 'pong') parts.onFrame(message);
  }

  function connect(): void {
    socket = parts.open();
    after(HEARTBEAT_MS, retry);
    socket.onopen = () => {
      send({ type: 'auth', token: parts.accessToken() });
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      // A newer server may send kinds of frame that this app does not know.
      const parsed = frame.safeParse(JSON.parse(data));
      if (parsed.success) receive(parsed.data);
    };
    socket.onclose = ({ code }) => {
      retry();
      if (code === SOCKET_CLOSE.unauthenticated) parts.onRefused();
    };
  }

  connect();
  return () => {
    hangUp();
    clearTimeout(timer);
    clearInterval(poll);
  };
}
