export * from './assistant-schemas';
