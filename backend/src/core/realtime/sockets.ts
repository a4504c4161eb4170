import type { Server } from 'node:http';
import { SOCKET_SIGNED_OUT } from '@pabal/contract/core/events';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Credentials, FindActor } from '../actor';
import type { Context } from '../context';
import { ACCESS } from '../http/authenticate';
import { listen } from './listen';
import type { Broadcast } from './publish';

const HEARTBEAT_MS = 25_000;
const TRY_AGAIN = 1012;

/** Serves `/ws?token=`, and passes each broadcast to the sockets that it names. */
export async function serveSockets(ctx: Context, server: Server, databaseUrl: string, findActor: FindActor) {
  const sockets = new WebSocketServer({ server, path: '/ws', maxPayload: 64 });
  const subscribers = new Map<string, Set<WebSocket>>();
  const unanswered = new WeakSet<WebSocket>();

  function subscribe(socket: WebSocket, id: string) {
    if (socket.readyState !== socket.OPEN) return;
    const group = subscribers.get(id) ?? new Set();
    subscribers.set(id, group.add(socket));
    socket.once('close', () => {
      group.delete(socket);
      if (group.size === 0) subscribers.delete(id);
    });
  }

  async function admit(socket: WebSocket, token: string) {
    const credentials = await ctx.tokens.verify<Credentials>(ACCESS, token);
    const actor = credentials && (await findActor(ctx, credentials));
    if (!actor) return socket.close(SOCKET_SIGNED_OUT);
    for (const id of [actor.signInId, actor.memberId, actor.orgId]) if (id) subscribe(socket, id);
    // A removal between the lookup and the subscription would have gone unheard.
    if (!(await findActor(ctx, actor))) return socket.close(SOCKET_SIGNED_OUT);
    socket.send('{"event":"ready"}');
  }

  sockets.on('connection', (socket, request) => {
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => unanswered.delete(socket));
    // Browsers cannot see protocol pings, so the app sends its own.
    socket.on('message', () => socket.send('{"event":"pong"}'));
    const token = new URLSearchParams(request.url?.split('?')[1]).get('token') ?? '';
    admit(socket, token).catch(() => socket.close(TRY_AGAIN));
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  function onBroadcast(message: Broadcast) {
    const frame = message.event && JSON.stringify({ event: message.event, id: message.id });
    for (const socket of new Set(message.to.flatMap((id) => [...(subscribers.get(id) ?? [])]))) {
      if (frame) socket.send(frame);
      else socket.close(SOCKET_SIGNED_OUT);
    }
  }

  // Reconnecting checks each token again, and makes each app reread what it missed.
  const closeAll = () => sockets.clients.forEach((socket) => socket.close(TRY_AGAIN));
  const stopListening = await listen(databaseUrl, ctx.log, { onBroadcast, onGap: closeAll });

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach((socket) => socket.terminate());
    return stopListening();
  };
}
