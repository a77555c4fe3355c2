import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Gives the port in use, which the system chooses when asked for port 0. */
export async function listen(http: HttpServer, port: number, host: string): Promise<number> {
  await once(http.listen(port, host), 'listening');
  return (http.address() as AddressInfo).port;
}
