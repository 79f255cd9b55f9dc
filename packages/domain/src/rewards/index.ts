export * from './badges';
export * from './campaign-period';
export * from './campaign-schemas';
export * from './code-schemas';
export * from './levels';
export * from './points';
export * from './reward-schemas';
export * from './streak';
