export * from './location-check';
export * from './review-limits';
export * from './review-schemas';
