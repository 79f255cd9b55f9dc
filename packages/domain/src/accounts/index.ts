export * from './disliked-tags';
export * from './sign-in-schemas';
export * from './user-schemas';
