export * from './route-schedule';
export * from './route-schemas';
export * from './route-validation';
