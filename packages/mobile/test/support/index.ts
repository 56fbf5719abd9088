// What a test of the app imports.

export * from '../../dev/fixtures';
export * from './phoneSystem';
export * from './renderApp';
