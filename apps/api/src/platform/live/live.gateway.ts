import type { Server } from 'node:http';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import {
  LIVE_HEARTBEAT,
  LIVE_PATH,
  LIVE_READY,
  LIVE_UNAUTHORIZED,
  liveHelloSchema,
} from '@spotset/core';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import { Authenticator } from '../http/access.js';
import { ROOM_SIGNAL, type RoomSignal } from './live-events.service.js';
import { Signals } from './signals.service.js';

const HELLO_WITHIN_MS = 10_000;
const MAX_HELLO_BYTES = 4096;
/** The standard close code for "connect again". */
const SERVICE_RESTART = 1012;

function tokenIn(hello: RawData): string {
  try {
    return liveHelloSchema.parse(JSON.parse(String(hello))).accessToken;
  } catch {
    return '';
  }
}

/** This server's live connections, sorted into rooms. */
@Injectable()
export class LiveGateway implements OnModuleInit, OnModuleDestroy {
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: MAX_HELLO_BYTES,
  });
  private readonly rooms = new Map<string, Set<WebSocket>>();
  private readonly unanswered = new WeakSet<WebSocket>();
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly authenticator: Authenticator,
    private readonly signals: Signals,
  ) {}

  onModuleInit(): void {
    (this.http.httpAdapter.getHttpServer() as Server).on('upgrade', (request, stream, head) =>
      this.sockets.handleUpgrade(request, stream, head, (socket) => this.greet(socket)),
    );
    this.signals.on<RoomSignal>(ROOM_SIGNAL, (signal) => this.deliver(signal));
    this.signals.onGap(() => this.dropAll());
    this.heartbeat = setInterval(() => this.beat(), LIVE_HEARTBEAT.everyMs);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeat);
    this.sockets.close();
    this.dropAll();
  }

  private greet(socket: WebSocket): void {
    const silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => this.unanswered.delete(socket));
    socket.once('message', (hello) => {
      clearTimeout(silence);
      this.admit(socket, tokenIn(hello)).catch(() => socket.close(SERVICE_RESTART));
    });
  }

  private async admit(socket: WebSocket, accessToken: string): Promise<void> {
    const actor = await this.authenticator.actorOf(accessToken);
    if (!actor) return socket.close(LIVE_UNAUTHORIZED);
    if (socket.readyState !== WebSocket.OPEN) return;
    for (const room of ['everyone', actor.role, actor.id, actor.signInId]) this.join(socket, room);
    socket.send(JSON.stringify({ topic: LIVE_READY }));
  }

  private join(socket: WebSocket, name: string): void {
    const room = this.rooms.get(name) ?? new Set();
    this.rooms.set(name, room.add(socket));
    socket.once('close', () => {
      room.delete(socket);
      if (room.size === 0) this.rooms.delete(name);
    });
  }

  private deliver({ rooms, event }: RoomSignal): void {
    const message = event && JSON.stringify(event);
    for (const name of rooms) {
      for (const socket of this.rooms.get(name) ?? []) {
        if (message) socket.send(message);
        else socket.close(LIVE_UNAUTHORIZED);
      }
    }
  }

  private beat(): void {
    for (const socket of this.sockets.clients) {
      if (this.unanswered.has(socket)) socket.terminate();
      this.unanswered.add(socket);
      socket.ping();
    }
    this.deliver({ rooms: ['everyone'], event: { topic: LIVE_HEARTBEAT.topic } });
  }

  private dropAll(): void {
    for (const socket of this.sockets.clients) socket.terminate();
  }
}
