const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** The phone screens are tested against the built server, with its demo marketplace. */
module.exports = async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'treejobs-screens-'));
  const server = spawn(process.execPath, [join(__dirname, '../../../dist/cli.js'), 'demo', '--port', '0'], {
    env: { TREEJOBS_DATA: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  server.stdout.resume();
  const url = /http:\S+/.exec(greeting)?.[0];
  if (!url) throw new Error('The server did not start. Run `npm run build` first.');
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  globalThis.demoServer = { server, folder };
};
