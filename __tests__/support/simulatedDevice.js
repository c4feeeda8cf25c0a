import { AxiosError } from 'axios';
import {
  createFakeNetwork,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from './createTestAdapters';
import { createTestServices } from './createTestServices';

/**
 * The real services behind a network that the test steps by hand. A message first waits as a
 * request and then as a response, and can be dropped at either stage.
 */
export function createSimulatedDevice(fakeApi, onLaunch) {
  const keyValueStore = createMemoryKeyValueStore();
  const secureStore = createMemorySecureStore();
  const device = { services: null, messages: [] };

  function launchServices() {
    const previousServices = device.services;
    const messages = [];
    const httpAdapter = config =>
      new Promise((resolve, reject) => {
        messages.push({ config, resolve, reject, response: null });
      });
    // A killed process gets no more responses, so it writes nothing more to storage.
    previousServices?.library.stop();
    device.messages = messages;
    device.services = createTestServices({
      isSignedIn: !previousServices,
      fakeApi: { ...fakeApi, setReachable() {} },
      network: createFakeNetwork(previousServices?.networkStore.getState()),
      httpAdapter,
      keyValueStore,
      secureStore,
    });
    onLaunch(device.services);
  }

  function advanceMessage(index) {
    const message = device.messages[index];
    if (message.response) {
      device.messages.splice(index, 1);
      message.response.then(message.resolve, message.reject);
    } else {
      message.response = fakeApi.adapter(message.config);
      message.response.catch(() => {});
    }
  }

  function dropMessage(index) {
    const [{ config, reject }] = device.messages.splice(index, 1);
    reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }

  async function deliverAllMessages() {
    await jest.advanceTimersByTimeAsync(0);
    while (device.messages.length > 0) {
      advanceMessage(0);
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  launchServices();
  return Object.assign(device, {
    restart: launchServices,
    advanceMessage,
    dropMessage,
    deliverAllMessages,
  });
}
