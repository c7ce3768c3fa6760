import {
  LIVE_HEARTBEAT,
  LIVE_READY,
  LIVE_UNAUTHORIZED,
  SECOND,
  type LiveEvent,
  type LiveHello,
} from '@spotset/core';

const FIRST_RETRY = SECOND / 2;
const LONGEST_RETRY = 30 * SECOND;
const LONGEST_SILENCE = 2 * LIVE_HEARTBEAT.everyMs + 5 * SECOND;

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface LiveConnectionParts {
  openSocket: () => LiveSocket;
  accessToken: () => string;
  renew: (refusedToken: string) => Promise<void>;
  onEvent: (event: LiveEvent) => void;
  onLost: () => void;
}

export interface LiveConnection {
  /** Connects now, if it is waiting to try again. */
  wake(): void;
  /** Starts afresh, when the socket may have died unnoticed. */
  reconnect(): void;
  stop(): void;
}

/** Keeps a socket open until it is stopped, waiting longer after each try that fails. */
export function connectLive(parts: LiveConnectionParts): LiveConnection {
  let socket: LiveSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function after(ms: number, then: () => void): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(then, ms);
  }

  function drop(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retry(): void {
    if (socket) return;
    const wait = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
    // Spread out, so that a restarted server is not met by every phone at once.
    after(wait * (0.5 + Math.random() / 2), connect);
  }

  function lose(): void {
    drop();
    parts.onLost();
    retry();
  }

  function connect(): void {
    drop();
    if (stopped) return;
    const hello: LiveHello = { accessToken: parts.accessToken() };
    const opened = (socket = parts.openSocket());
    after(LONGEST_SILENCE, lose);

    opened.onopen = () => opened.send(JSON.stringify(hello));
    opened.onmessage = ({ data }) => {
      after(LONGEST_SILENCE, lose);
      const event = JSON.parse(String(data)) as LiveEvent;
      if (event.topic === LIVE_READY) failures = 0;
      parts.onEvent(event);
    };
    opened.onclose = ({ code }) => {
      if (code !== LIVE_UNAUTHORIZED) return lose();
      drop();
      parts.renew(hello.accessToken).then(retry, retry);
    };
  }

  connect();
  return {
    wake: () => void (socket ?? connect()),
    reconnect: connect,
    stop() {
      stopped = true;
      drop();
    },
  };
}
