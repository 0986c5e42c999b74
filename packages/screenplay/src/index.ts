export * from './document';
export * from './editing';
export * from './formats';
export * from './languages';
export * from './pagination';
export * from './print';
export * from './production';
