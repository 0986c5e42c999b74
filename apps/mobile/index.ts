import { createProductionServices } from './src/core/createProductionServices';
import { registerApp } from './src/core/registerApp';

registerApp(createProductionServices());
