export * from './httpClient';
export type * from './schema';
