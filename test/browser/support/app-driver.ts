/** Drives the app by role and accessible name, as a screen reader would. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export const JOB_CARD_NAME = /, loss date /;
const PHOTO_PATH = path.join(__dirname, '../../../assets/icon.png');

/** Matches a name that is `label`, or that continues after it with a comma. */
function matchLabel(label: string | RegExp) {
  return typeof label === 'string' ? new RegExp(`^${escapeRegExp(label)}(,|$)`) : label;
}

export class AppDriver {
  constructor(readonly page: Page) {}

  getControl(role: Parameters<Page['getByRole']>[0], label: string | RegExp) {
    // An open sheet comes last in the document, so its control wins over one of the same name beneath it.
    return this.page.getByRole(role, { name: matchLabel(label) }).last();
  }

  getButton(label: string | RegExp) {
    return this.getControl('button', label);
  }

  getField(label: string | RegExp) {
    return this.getControl('textbox', label);
  }

  /** Visible text, leaving out the screen reader's announcements. */
  getText(text: string | RegExp) {
    return this.page
      .locator('#root, [role=dialog]')
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  async openApp(query = '') {
    await this.page.goto(`/${query}`);
    await this.getField('Dry bulb').waitFor();
  }

  async pressButtons(...labels: (string | RegExp)[]) {
    for (const label of labels) await this.getButton(label).click();
  }

  /** Scrolls down until a virtualized list has mounted the button. */
  async scrollToButton(label: string | RegExp) {
    await this.page.mouse.move(8, this.page.viewportSize().height / 2);
    await expect(async () => {
      if ((await this.getButton(label).count()) === 0) await this.page.mouse.wheel(0, 400);
      await this.getButton(label).scrollIntoViewIfNeeded({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  selectTab(label: string) {
    return this.getControl('tab', label).click();
  }

  selectOption(label: string) {
    return this.getControl('radio', label).click();
  }

  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async openJob(name: string | RegExp) {
    await this.selectTab('Jobs');
    await this.pressButtons(name);
  }

  importJob(records, options = {}) {
    return this.page.evaluate(
      ([json, importOptions]) => window.importJob(JSON.parse(json), importOptions),
      [JSON.stringify(records), options],
    );
  }

  async openImportedJob(records, query = '') {
    await this.openApp(query);
    await this.importJob(records);
    await this.openJob(JOB_CARD_NAME);
  }

  async createJob(name: string) {
    await this.selectTab('Jobs');
    await this.pressButtons('New job');
    await this.fillFields({ 'Job name': name });
    await this.pressButtons('Save job');
  }

  async addPoint(label: string, goal: string) {
    await this.pressButtons('Add point');
    await this.fillFields({ Label: label, 'Goal (at or below)': goal });
    await this.selectOption('Drywall');
    await this.pressButtons('Save');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async pickPhoto(file = PHOTO_PATH) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Photo', 'Choose from library');
    await (await fileChooser).setFiles(file);
  }

  waitUntilSaved() {
    return expect(this.getText('Saved')).toBeVisible();
  }

  setStorageFull(isFull: boolean) {
    return this.page.evaluate((value) => window.setStorageFull(value), isFull);
  }

  async shareFile(format: 'PDF' | 'CSV') {
    await this.selectOption(format);
    const download = this.page.waitForEvent('download', { timeout: 600_000 });
    await this.pressButtons(`Share ${format}`);
    return readFile(await (await download).path());
  }
}
