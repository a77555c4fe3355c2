const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(`${__dirname}/scratch-server.mts`, { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
};
