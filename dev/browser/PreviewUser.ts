import type { FileChooser, Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Operates the preview through its accessible controls, and counts every tap and keystroke. */
export class PreviewUser {
  touchCount = 0;
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  findControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async tapControl(role: Role, name: Name): Promise<void> {
    this.touchCount += 1;
    await this.findControl(role, name).tap();
  }

  async pressButtons(...names: Name[]): Promise<void> {
    for (const name of names) await this.tapControl('button', name);
  }

  /** Presses the space-separated keys of the length keypad, such as `'6 Next 6'`. */
  pressKeys(keys: string): Promise<void> {
    return this.pressButtons(...keys.split(' '));
  }

  selectChoice(name: Name): Promise<void> {
    return this.tapControl('radio', name);
  }

  openTab(name: 'Projects' | 'Materials' | 'Settings'): Promise<void> {
    return this.tapControl('tab', new RegExp(name));
  }

  async goBack(): Promise<void> {
    this.touchCount += 1;
    await this.page.getByLabel(/back$/).filter({ visible: true }).tap();
  }

  /** Types into the focused input. */
  async typeText(text: string): Promise<void> {
    this.touchCount += text.length;
    await this.page.locator('input:focus').pressSequentially(text);
  }

  /** Taps the input named `label` and replaces its text. */
  async enterText(label: string, text: string): Promise<void> {
    await this.tapControl('textbox', label);
    this.touchCount += text.length;
    await this.findControl('textbox', label).fill(text);
  }

  async pickFiles(
    buttonName: string,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  /** The preview downloads what a phone would share or save. Resolves with the file's path. */
  async downloadFile(buttonName: string): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButtons(buttonName),
    ]);
    return download.path();
  }
}
