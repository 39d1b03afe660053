// What server tests import.
export * from './client';
export * from './clock';
export * from './command';
export * from './people';
export * from './server';
export * from './socket';
export * from './storage';
