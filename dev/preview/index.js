import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createBrowserAdapters } from './browserAdapters';

const DEVELOPMENT_API_PORT = 8000;

// The bottom sheet's text input calls this, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const { hostname, origin, search } = window.location;

// Metro serves the development bundle. The API itself serves the production one, under /preview/.
const apiBaseUrl = __DEV__
  ? `http://${hostname}:${DEVELOPMENT_API_PORT}`
  : origin;

const services = createServices({
  platformAdapters: createBrowserAdapters(new URLSearchParams(search)),
  apiBaseUrl,
});

registerRootComponent(() => createElement(App, { services }));
