export * from './account';
export * from './assistant';
export * from './geo';
export * from './photos';
export * from './places';
export * from './search';
