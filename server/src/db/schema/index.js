export * from './accounts.js';
export * from './billing.js';
export * from './collection.js';
export * from './inspections.js';
export * from './photos.js';
export * from './registry.js';
export * from './system.js';
export * from './tickets.js';
