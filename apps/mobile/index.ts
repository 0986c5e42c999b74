import { registerApp } from './src/core/registerApp';
import { createProductionServices } from './src/services/createProductionServices';

registerApp(createProductionServices());
