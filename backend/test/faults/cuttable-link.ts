import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback relay in front of one of the test's own servers, which the test can cut and mend. */
export async function cuttableLink(address) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const open = new Set();
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return near.resetAndDestroy();
    open.add(near);
    pipeline(near, connect(target), near, () => open.delete(near));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const socket of open) socket.destroy();
    },
    mend: () => void (isCut = false),
  };
}
