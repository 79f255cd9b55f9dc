export * from './menu-update-schemas';
export * from './venue-schemas';
