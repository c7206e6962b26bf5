import type { Socket } from "@fukuro/core/sync";

type SocketEventType = "open" | "message" | "close";
type SocketListener = (event: { data?: unknown }) => void;

export interface FakeSocket extends Socket {
  emit(type: SocketEventType, data?: string): void;
  isClosed(): boolean;
}

/** A socket that stays connecting until a test emits an event. Its signature matches `OpenSocket`. */
export function createFakeSocket(): FakeSocket {
  const listeners: Record<SocketEventType, SocketListener[]> = { open: [], message: [], close: [] };
  let isClosed = false;

  function emit(type: SocketEventType, data?: string): void {
    if (type === "close") isClosed = true;
    for (const listener of listeners[type]) listener({ data });
  }

  return {
    addEventListener: (type: SocketEventType, listener: SocketListener) =>
      listeners[type].push(listener),
    close: () => emit("close"),
    emit,
    isClosed: () => isClosed,
  };
}
