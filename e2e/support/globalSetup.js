const {
  PORTS,
  buildServerEnvironment,
} = require('../../dev/runner/environment');
const { startPrivateStack } = require('../../dev/runner/privateStack');

function describeDevelopmentStack() {
  return {
    apiUrl: `http://localhost:${PORTS.api}`,
    previewUrl: `http://localhost:${PORTS.metro}/`,
    inboxUrl: `http://localhost:${PORTS.inbox}`,
    env: buildServerEnvironment(),
  };
}

/** With E2E_TARGET=dev the tests use a running `npm run dev`, which needs no build. */
module.exports = async function setUpStack() {
  const stack =
    process.env.E2E_TARGET === 'dev'
      ? describeDevelopmentStack()
      : await startPrivateStack();
  process.env.E2E_STACK = JSON.stringify(stack);
  return stack.stop;
};
