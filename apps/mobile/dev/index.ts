import { registerApp } from '../src/core/registerApp';
import { createDevServices, IS_PREVIEW } from './createDevServices';
import { createDevControls } from './devControls';
import { DevShell } from './panel/DevShell';
import { installPreviewPolyfills } from './preview/polyfills';

if (IS_PREVIEW) installPreviewPolyfills();

const services = createDevServices();
const store = registerApp(services, DevShell);
globalThis.fanoosDev = createDevControls(services, store);
