export * from './account';
export * from './battle';
export * from './collection';
export * from './common';
export * from './errors';
export * from './nearby';
export * from './stats';
export * from './venue';
