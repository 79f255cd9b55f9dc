export * from './campaign-schemas';
