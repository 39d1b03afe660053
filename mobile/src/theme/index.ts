export * from './categories';
export * from './tokens';
