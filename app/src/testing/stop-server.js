const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { server, folder } = globalThis.demoServer;
  server.kill('SIGKILL');
  await once(server, 'exit');
  rmSync(folder, { recursive: true, force: true });
};
