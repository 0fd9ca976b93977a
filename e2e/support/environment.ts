import {
  assertPortsAreFree,
  DEVELOPMENT_PORTS,
  isPortInUse,
  readPorts,
  waitForPort,
  type Ports,
} from '../../scripts/lib/ports';
import { waitForSuccess } from '../../scripts/lib/processes';
import { ScriptError } from '../../scripts/lib/ScriptError';
import { prepareDatabase, startApiServer, startBundler } from '../../scripts/lib/servers';

const DEFAULT_DATABASE_URL = 'postgres:///ringsum';

interface EnvironmentOptions {
  /** Uses the servers and the database of a running `npm run dev`, and starts nothing. */
  attach: boolean;
  /** Appended to the name in `DATABASE_URL`. The resulting database is dropped and recreated. */
  databaseSuffix: string;
  defaultPorts: Ports;
}

export function getAppUrl(route: string): string {
  return `http://localhost:${readPorts(DEVELOPMENT_PORTS).appPort}${route}`;
}

export function getServerUrl(route: string): string {
  return `http://localhost:${readPorts(DEVELOPMENT_PORTS).apiPort}${route}`;
}

/** Requests the bundle once, so that no page load has to wait for the first build. */
async function buildBundle(): Promise<void> {
  const html = await (await fetch(getAppUrl('/'))).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new ScriptError(`${getAppUrl('/')} references no bundle: ${html}`);
  const response = await fetch(getAppUrl(bundlePath));
  const body = await response.text();
  if (!response.ok) throw new ScriptError(`The bundle failed to build: ${body.slice(0, 2_000)}`);
}

async function startServers(ports: Ports, databaseSuffix: string): Promise<void> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_${databaseSuffix}`;
  process.env.DATABASE_URL = databaseUrl.href;
  const env = { PUBLIC_URL: getServerUrl('') };

  async function startApi(): Promise<void> {
    await prepareDatabase({ env, dropExisting: true });
    const server = startApiServer(ports.apiPort, [], env);
    await Promise.race([waitForPort(ports.apiPort), waitForSuccess(server)]);
  }

  async function startApp(): Promise<void> {
    // Expo then neither prompts, nor reloads pages when a file changes, nor downloads a debugger.
    const bundlerEnv = { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' };
    // The release bundle loads several times faster, and each test loads it anew.
    const bundler = startBundler(ports, ['--no-dev', '--minify'], {
      env: bundlerEnv,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await Promise.race([waitForPort(ports.appPort).then(buildBundle), waitForSuccess(bundler)]);
  }

  await Promise.all([startApi(), startApp()]);
}

/** Makes `getAppUrl`, `getServerUrl` and `DATABASE_URL` valid, in this process and its children. */
export async function prepareEnvironment(options: EnvironmentOptions): Promise<void> {
  const ports = readPorts(options.attach ? DEVELOPMENT_PORTS : options.defaultPorts);
  process.env.API_PORT = `${ports.apiPort}`;
  process.env.APP_PORT = `${ports.appPort}`;

  if (!options.attach) {
    await assertPortsAreFree(ports);
    console.log('Starting the server and building the app…');
    await startServers(ports, options.databaseSuffix);
  } else if ((await isPortInUse(ports.apiPort)) && (await isPortInUse(ports.appPort))) {
    await buildBundle();
  } else {
    throw new ScriptError(
      `--attach expects "npm run dev" on API_PORT=${ports.apiPort} and APP_PORT=${ports.appPort}.`,
    );
  }
}
