// Entry point of release builds.
/* global BUILD_CONFIG */

import { registerApp } from './src/native/registerApp';

registerApp(BUILD_CONFIG);
