// Entry point of debug phone builds: the native adapters, with the local
// server and a simulated location inside the area.
/* global BUILD_CONFIG */

import { registerApp } from '../src/native/registerApp';
import { createSimulatedGeolocation } from './phone/createSimulatedGeolocation';

const LOCAL_API_URL = 'http://127.0.0.1:3000';

const buildConfig = BUILD_CONFIG;
const apiUrl = buildConfig.apiUrl ?? LOCAL_API_URL;

registerApp(
  { ...buildConfig, apiUrl },
  { geolocation: createSimulatedGeolocation(apiUrl, buildConfig.tiles) }
);
