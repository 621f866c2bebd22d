import type { Network, Unsubscribe } from '../device/types/core';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventSocketOptions {
  network: Network;
  apiUrl: string;
  token: string;
  onConnectionChange(isConnected: boolean): void;
  onTopicChange(topic: string): void;
}

/** Keeps the socket at /events connected, with exponential backoff, until the returned function is called. */
export function connectEventSocket({
  network,
  apiUrl,
  token,
  onConnectionChange,
  onTopicChange,
}: EventSocketOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      if (data === 'ready') {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onConnectionChange(true);
      } else {
        onTopicChange(String(data));
      }
    };
    socket.onclose = () => {
      onConnectionChange(false);
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
    onConnectionChange(false);
  };
}
