export * from './attendance/index.js';
export * from './auth/index.js';
export * from './people/index.js';
export * from './progress/index.js';
