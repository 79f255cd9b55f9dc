import path from 'node:path';

// This module is one level below the package, both as source (src/) and in the bundle (dist/).
const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const PANEL_DIRECTORY = path.join(SERVER_DIRECTORY, '../panel/dist');
