import { NavigationContainer } from '@react-navigation/native';
import { render, renderHook } from '@testing-library/react-native';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { OverlayHost } from '../../src/overlays/OverlayHost';
import { createTestServices } from './createTestServices';

/** Renders the whole app, and returns its services. */
export function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  return services;
}

function createWrapper(services) {
  return ({ children }) => (
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef}>
        {children}
        <OverlayHost />
      </NavigationContainer>
    </AppProviders>
  );
}

/** Renders one element with every provider and the overlay host, and returns the services. */
export function renderWithServices(element, services = createTestServices()) {
  render(element, { wrapper: createWrapper(services) });
  return services;
}

export function renderHookWithServices(hook, services = createTestServices()) {
  return {
    ...renderHook(hook, { wrapper: createWrapper(services) }),
    services,
  };
}
