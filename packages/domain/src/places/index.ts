export * from './menu-schemas';
export * from './occupancy';
export * from './opening-hours';
export * from './place-schemas';
