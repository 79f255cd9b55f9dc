export * from './common';
export * from './errors';
export * from './explore';
export * from './home';
export * from './location';
export * from './menu';
export * from './place';
export * from './units';
