import type { Credentials } from '@kilowage/core';
import { ScreenPage } from './ScreenPage';

export class AuthPage extends ScreenPage {
  async submitCredentials({ email, password }: Credentials) {
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.tapButton('Sign in');
  }

  /** Signs in to an account that has a pay profile, and waits for its Dashboard. */
  async signIn(credentials: Credentials) {
    await this.submitCredentials(credentials);
    await this.expectText('Estimated take-home');
  }

  /** Creates an account, and waits for Onboarding. */
  async signUp({ email, password }: Credentials) {
    await this.tapButton('Sign up');
    await this.expectHeading('Create your account');
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.tapButton('Create account');
    await this.expectText('Step 1 of 3');
  }
}
