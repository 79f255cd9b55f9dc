import type { Page } from '@playwright/test';

import { OPERATOR_TOKEN, SERVER_URL } from './records';

/** The steps that tests of several pages share. */
export class Panel {
  constructor(private readonly page: Page) {}

  /** Opens `path` as a user who is already signed in. */
  async openPage(path: string, sessionToken = OPERATOR_TOKEN, origin = SERVER_URL) {
    await this.page.addInitScript((token) => localStorage.setItem('semt.panel.sessionToken', token), sessionToken);
    await this.page.goto(`${origin}/panel${path}`);
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true });
  }

  getSection(name: string) {
    return this.page.getByRole('region', { name });
  }

  async clickButton(name: string) {
    await this.getButton(name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Presses a button of the open sheet and waits until the sheet has saved and closed. */
  async submitSheet(name = 'Save') {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name, exact: true }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  async chooseFile(file) {
    await this.page.locator('input[type=file]').setInputFiles(file);
  }

  async checkCode(codeValue: string) {
    await this.page.getByRole('textbox').fill(codeValue);
    await this.page.keyboard.press('Enter');
  }
}
