export * from './createScript';
export * from './element';
export * from './limits';
export * from './pageLayout';
export * from './script';
export * from './scriptDocument';
