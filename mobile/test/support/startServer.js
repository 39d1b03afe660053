// Starts the real server once for all screen tests, which inherit its address.
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async () => {
  const helper = path.join(__dirname, '../../../e2e/support/serverProcess.ts');
  const server = await requireTypeScript(helper, __filename).startTestServer();
  globalThis.testServer = server;
  process.env.TEST_SERVER = JSON.stringify(server);
};
