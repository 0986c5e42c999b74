export * from './comparisonKey';
export * from './cue';
export * from './defaultLanguage';
export * from './heading';
export * from './inference';
export * from './language';
export * from './termRecognition';
export * from './terms';
