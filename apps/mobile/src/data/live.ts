import type { Frame } from '@ivf/contract/frames';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { type Freshness, refetch } from './cache';
import type { Connection } from './connection';
import { isFinal } from './errors';
import { announceNotices } from './reminders/announce';
import { keepSocket } from './socket';

const RETRY_MS = 15_000;
/** Frames that come within this time cause one fetch. */
const BURST_MS = 100;

/** False while the socket is down. It starts true, so that no warning flashes at launch. */
export const useLive = create<boolean>(() => true);

/** False while the app is in the background, or its browser tab is hidden. */
export const useForeground = create<boolean>(() => AppState.currentState !== 'background');
AppState.addEventListener('change', (state) => useForeground.setState(state === 'active', true));

/** Keeps what is on screen in step with the server, and the outbox moving. Returns the stop. */
export function followServer(connection: Connection): () => void {
  const { serverUrl, queries, outbox, reminders, accessToken, renew } = connection;
  const heard = new Set<Frame['type']>();

  function fetchHeard(): void {
    const types = [...heard];
    heard.clear();
    void refetch(queries, {
      predicate: ({ meta }) =>
        types.some((type) => (meta as Freshness | undefined)?.refreshOn?.includes(type)),
    });
  }

  function catchUp(): void {
    void outbox.drain();
    void refetch(queries);
    // Her zone or a permission may have changed while she was away.
    void reminders.refresh();
  }

  // A frame comes only once, so a fetch that it caused must not be given up.
  function tryAgain(): void {
    void outbox.drain();
    void refetch(queries, {
      predicate: ({ state }) =>
        state.status === 'error' && state.fetchStatus === 'idle' && !isFinal(state.error),
    });
  }

  void outbox.drain();
  void reminders.refresh();
  const stopAnnouncing = announceNotices(connection);
  const retry = setInterval(tryAgain, RETRY_MS);
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && catchUp(),
  );
  const network = addNetworkStateListener(({ isConnected }) => isConnected && catchUp());
  const hangUp = keepSocket({
    open: () => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/ws`),
    accessToken: () => accessToken() ?? '',
    onRefused: () => void renew().catch(() => undefined),
    onLive: (live) => useLive.setState(live, true),
    catchUp,
    onFrame({ type }) {
      if (heard.size === 0) setTimeout(fetchHeard, BURST_MS);
      heard.add(type);
    },
  });
  return () => {
    hangUp();
    stopAnnouncing();
    clearInterval(retry);
    foreground.remove();
    network.remove();
    useLive.setState(true, true);
  };
}
