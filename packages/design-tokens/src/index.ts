export * from './colors';
export * from './lanternMark';
export * from './metrics';
export * from './productionColors';
export * from './typography';
