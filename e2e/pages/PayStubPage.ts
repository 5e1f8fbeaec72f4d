import { expect } from '@playwright/test';
import type { FieldValues } from './Region';
import { ScreenPage } from './ScreenPage';

export class PayStubPage extends ScreenPage {
  async compareStub(values: FieldValues) {
    await this.fillFields(values);
    await this.closeWithButton('Compare with my log');
  }

  async expectLines(expectedLines: string[]) {
    await expect(this.root.getByTestId('stub-line')).toHaveText(expectedLines, {
      useInnerText: true,
    });
  }
}
