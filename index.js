import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { getApiBaseUrl } from './src/platform/apiBaseUrl';
import { createNativeAdapters } from './src/platform/createNativeAdapters';
import { registerPlaybackService } from './src/platform/playbackService';
import { createServices } from './src/services/createServices';

const platformAdapters = createNativeAdapters();
const services = createServices({
  platformAdapters,
  apiBaseUrl: getApiBaseUrl(),
});

registerPlaybackService(platformAdapters.audioPlayer);
registerRootComponent(() => createElement(App, { services }));
