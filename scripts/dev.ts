import { assertPortsAreFree, DEVELOPMENT_PORTS, readPorts, waitForPort } from './lib/ports';
import { waitForSuccess } from './lib/processes';
import { runScript } from './lib/script';
import { prepareDatabase, startApiServer, startBundler } from './lib/servers';

// The server listens on all interfaces, so that a phone on the same network reaches it.
const API_SERVER_ARGS = ['--host', '0.0.0.0', '--reload', '--timeout-graceful-shutdown', '1'];

runScript(async () => {
  const ports = readPorts(DEVELOPMENT_PORTS);
  await assertPortsAreFree(ports);

  console.log('Preparing the database and the demo content…');
  await prepareDatabase();

  const apiServerExit = waitForSuccess(startApiServer(ports.apiPort, API_SERVER_ARGS));
  await Promise.race([waitForPort(ports.apiPort), apiServerExit]);
  console.log(`
  App     http://localhost:${ports.appPort} (or scan the QR code with Expo Go)
  Admin   http://localhost:${ports.apiPort}/admin/
  API     http://localhost:${ports.apiPort}/health
  Logins  dev/logins.json

  Ctrl-C stops everything.
`);

  // Expo reads the terminal's keys, so Ctrl-C may arrive here as the bundler's exit.
  const bundlerExit = waitForSuccess(startBundler(ports, [], { stdio: 'inherit' }));
  await Promise.race([apiServerExit, bundlerExit]);
});
