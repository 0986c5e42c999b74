import { registerApp } from '../src/core/registerApp';
import { createDevServices, IS_PREVIEW } from './createDevServices';
import { createDevControls } from './devControls';
import { installPreviewPolyfills } from './preview/polyfills';
import { PreviewDirection } from './preview/PreviewDirection';

if (IS_PREVIEW) installPreviewPolyfills();

const services = createDevServices();
const store = registerApp(services, PreviewDirection);
globalThis.fanoosDev = createDevControls(services, store);
