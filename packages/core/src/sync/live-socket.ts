import { getRetryDelayMs } from "./backoff";

/** The part of `WebSocket` that live updates use. */
export interface Socket {
  addEventListener(type: "open" | "close", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
  close(): void;
}

export type OpenSocket = (url: string, protocols: string[]) => Socket;

interface LiveSocketOptions {
  readonly url: string;
  readonly openSocket: OpenSocket;
  /** Called with the account's cursor after each commit on the server. */
  readonly onCursor: (cursor: string) => void;
  /** Called when the socket opens, and when the server or the network closes an open one. */
  readonly onConnectionChange: () => void;
}

export interface LiveSocket {
  /** Keeps a socket open for `token`, reconnecting with backoff. */
  connect(token: string): void;
  disconnect(): void;
}

export function createLiveSocket(options: LiveSocketOptions): LiveSocket {
  let activeToken: string | null = null;
  let activeSocket: Socket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openConnection(token: string): void {
    // As a subprotocol, the token stays out of URLs and so out of access logs.
    const socket = options.openSocket(options.url, ["bearer", token]);
    let hasOpened = false;
    activeSocket = socket;

    socket.addEventListener("open", () => {
      if (socket !== activeSocket) return;
      hasOpened = true;
      options.onConnectionChange();
    });
    socket.addEventListener("message", ({ data }) => {
      if (socket !== activeSocket) return;
      // Opening does not reset the backoff, because a failing server may accept and then close.
      failureCount = 0;
      options.onCursor((JSON.parse(String(data)) as { cursor: string }).cursor);
    });
    socket.addEventListener("close", () => {
      if (socket !== activeSocket) return;
      activeSocket = null;
      failureCount += 1;
      reconnectTimer = setTimeout(() => openConnection(token), getRetryDelayMs(failureCount));
      if (hasOpened) options.onConnectionChange();
    });
  }

  function connect(token: string): void {
    if (token === activeToken) return;
    disconnect();
    activeToken = token;
    openConnection(token);
  }

  function disconnect(): void {
    const socket = activeSocket;
    activeToken = null;
    activeSocket = null;
    failureCount = 0;
    clearTimeout(reconnectTimer);
    socket?.close();
  }

  return { connect, disconnect };
}
