export * from './reservation-schemas';
export * from './reservation-status';
export * from './slots';
