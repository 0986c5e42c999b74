export * from './httpClient';
export * from './requestText';
export type * from './schema';
