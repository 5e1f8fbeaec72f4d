import type { Credentials, PasswordChangeRequest, PasswordResetRequest } from '@kilowage/core';
import { ApiError } from '../http/ApiError';
import type { AttemptThrottle } from './AttemptThrottle';
import { hashNewPassword, verifyPassword } from './passwordHashing';
import { generateRecoveryCode, hashRecoveryCode } from './secrets';
import type { Session } from './SessionRepository';
import type { UserRecord, UserRepository } from './UserRepository';

/** The operations that check a password or a recovery code, under the per-account limit. */
export class PasswordService {
  constructor(
    private readonly userRepository: UserRepository,
    private readonly throttle: AttemptThrottle,
  ) {}

  /** An unknown address is throttled and refused exactly like a wrong password. */
  async verifyCredentials({ email, password }: Credentials): Promise<UserRecord> {
    const user = await this.userRepository.findUser('email', email);
    const isValid = await this.throttle.limitAccountFailures('password', email, () =>
      verifyPassword(user?.passwordHash, password),
    );
    if (!user || !isValid) throw new ApiError('invalid_credentials');
    return user;
  }

  async changePassword(session: Session, request: PasswordChangeRequest): Promise<void> {
    const user = await this.confirmPassword(session, request.currentPassword);
    const passwordHash = await hashNewPassword(request.newPassword);
    const isChanged = await this.userRepository.changePassword(
      user,
      passwordHash,
      session.sessionId,
    );
    if (!isChanged) throw new ApiError('invalid_credentials');
  }

  /** Replaces the user's previous recovery code. */
  async createRecoveryCode(session: Session, password: string): Promise<string> {
    const user = await this.confirmPassword(session, password);
    const recoveryCode = generateRecoveryCode();
    const isStored = await this.userRepository.setRecoveryCode(
      user,
      hashRecoveryCode(recoveryCode),
    );
    if (!isStored) throw new ApiError('invalid_credentials');
    return recoveryCode;
  }

  async resetPassword({ email, recoveryCode, newPassword }: PasswordResetRequest): Promise<void> {
    const passwordHash = await hashNewPassword(newPassword);
    const isReset = await this.throttle.limitAccountFailures('recoveryCode', email, () =>
      this.userRepository.resetPassword(email, hashRecoveryCode(recoveryCode), passwordHash),
    );
    if (!isReset) throw new ApiError('invalid_recovery_code');
    await this.throttle.clearAccountFailures(email);
  }

  private async confirmPassword({ userId }: Session, password: string): Promise<UserRecord> {
    const user = await this.userRepository.findUser('id', userId);
    if (!user) throw new ApiError('invalid_token');
    return this.verifyCredentials({ email: user.email, password });
  }
}
