export * from './productionData';
