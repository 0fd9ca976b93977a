import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { ScriptError } from './ScriptError';

export interface Ports {
  apiPort: number;
  appPort: number;
}

export const DEVELOPMENT_PORTS: Ports = { apiPort: 8000, appPort: 8081 };

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new ScriptError(`${variableName} must be a port number, received "${value}".`);
  }
  return port;
}

/** Returns `API_PORT` and `APP_PORT`, or their defaults. */
export function readPorts(defaultPorts: Ports): Ports {
  return {
    apiPort: readPort('API_PORT', defaultPorts.apiPort),
    appPort: readPort('APP_PORT', defaultPorts.appPort),
  };
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsAreFree({ apiPort, appPort }: Ports): Promise<void> {
  for (const [variableName, port] of Object.entries({ API_PORT: apiPort, APP_PORT: appPort })) {
    if (await isPortInUse(port)) {
      throw new ScriptError(`Port ${port} is in use. Free it, or set ${variableName} to another.`);
    }
  }
}

export async function waitForPort(port: number): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isPortInUse(port))) {
    if (Date.now() > deadline) {
      throw new ScriptError(`Nothing listens on port ${port} after ${START_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
