import { act, fireEvent, screen } from '@testing-library/react-native';

import { respondWithError } from '../../dev/fakeApi/responses';
import { openDetailScreen } from '../../src/navigation/navigationRef';
import { createTestServices } from './createTestServices';
import { renderApp } from './render';

/** Test services whose fake API holds `catalogue` ({ songs, albums, movies, deities, ... }). */
export function createCatalogueServices(catalogue, options) {
  const services = createTestServices(options);
  Object.assign(services.fakeApi.state, catalogue);
  return services;
}

export async function renderTab(tabName, services) {
  renderApp(services);
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  return services;
}

export async function renderDetailScreen(routeName, params, services) {
  renderApp(services);
  await screen.findByRole('tab', { name: 'Home' });
  await act(async () => openDetailScreen(routeName, params));
  return services;
}

/** Presses a control once it appears, and flushes the updates that the press starts. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Answers GET `path` with 503 until the returned function is called. */
export function failRequests({ fakeApi }, path, shouldFail = () => true) {
  return fakeApi.intercept('GET', path, (request, forward) =>
    shouldFail(request)
      ? respondWithError(503, 'service_unavailable')
      : forward(),
  );
}

/** Defers the responses to GET `path` until the returned function is called. */
export function deferResponses({ fakeApi }, path, shouldDefer = () => true) {
  let resolveDeferral;
  const deferral = new Promise(resolve => {
    resolveDeferral = resolve;
  });
  fakeApi.intercept('GET', path, (request, forward) =>
    shouldDefer(request) ? deferral.then(forward) : forward(),
  );
  return () => act(async () => resolveDeferral());
}

export function getQueueTitles({ playback }) {
  return playback.store.getState().entries.map(entry => entry.song.title);
}
