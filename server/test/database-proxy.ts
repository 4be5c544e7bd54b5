import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

interface DatabaseProxy {
  url: string;
  /** Keeps every connection open but passes no more bytes, like a suspended server. */
  stopForwarding(): void;
  /** Lets the next `COMMIT` succeed, and closes its connection in place of the reply. */
  dropCommitReply(options: { staysDown: boolean }): void;
}

/** A loopback TCP proxy to `databaseUrl` that lasts for the current test. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const sockets: Socket[] = [];
  let state: 'forwarding' | 'hung' | 'down' = 'forwarding';
  let commitFault: { staysDown: boolean } | undefined;

  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    if (state === 'down') return client.destroy();
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    let isCommitting = false;
    sockets.push(client, upstream);
    for (const socket of [client, upstream]) socket.on('error', () => socket.destroy());
    client.on('data', (data) => {
      isCommitting = data.includes('commit\0');
      if (state === 'forwarding') upstream.write(data);
    });
    upstream.on('data', (data) => {
      if (isCommitting && commitFault) {
        if (commitFault.staysDown) state = 'down';
        commitFault = undefined;
        client.destroy();
      } else if (state === 'forwarding') client.write(data);
    });
    upstream.on('end', () => {
      if (state === 'forwarding') client.end();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    proxy.close();
  });

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`,
    stopForwarding() {
      state = 'hung';
    },
    dropCommitReply(options) {
      commitFault = options;
    },
  };
}
