export { loadConfig, type ServerConfig } from './config';
export { revokeAllSessions } from './auth/revokeAllSessions';
export { runCommand } from './runCommand';
export { startServer } from './startServer';
