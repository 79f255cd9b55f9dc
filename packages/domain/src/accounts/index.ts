export * from './disliked-tags';
export * from './user-schemas';
