export * from './push-schemas';
