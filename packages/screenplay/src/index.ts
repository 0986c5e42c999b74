export * from './document';
export * from './languages';
export * from './production';
