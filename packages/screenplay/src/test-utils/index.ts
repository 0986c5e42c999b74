export * from './builders';
export * from './productionBuilders';
export * from './generateScript';
export * from './importOptions';
