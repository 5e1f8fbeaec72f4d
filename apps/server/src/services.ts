import { AccessTokens } from './auth/AccessTokens';
import { AttemptThrottle } from './auth/AttemptThrottle';
import { Authenticator } from './auth/Authenticator';
import { PasswordService } from './auth/PasswordService';
import { SessionRepository } from './auth/SessionRepository';
import { TokenIssuer } from './auth/TokenIssuer';
import { UserRepository } from './auth/UserRepository';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import { SyncRepository } from './sync/SyncRepository';

export interface Services {
  userRepository: UserRepository;
  sessionRepository: SessionRepository;
  syncRepository: SyncRepository;
  authenticator: Authenticator;
  tokenIssuer: TokenIssuer;
  passwordService: PasswordService;
  throttle: AttemptThrottle;
}

export function createServices(config: ServerConfig, database: Database): Services {
  const userRepository = new UserRepository(database);
  const sessionRepository = new SessionRepository(database);
  const accessTokens = new AccessTokens(config.jwtSecret);
  const throttle = new AttemptThrottle(database, config);
  return {
    userRepository,
    sessionRepository,
    syncRepository: new SyncRepository(database),
    authenticator: new Authenticator(accessTokens, sessionRepository, userRepository),
    tokenIssuer: new TokenIssuer(accessTokens, sessionRepository),
    passwordService: new PasswordService(userRepository, throttle),
    throttle,
  };
}
