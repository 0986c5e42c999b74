export * from './document';
export * from './languages';
export * from './pagination';
export * from './production';
