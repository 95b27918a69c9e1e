import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { getMimeType } from '../../src/core/files/getMimeType';
import type { TestFile } from '../../test/engine/EngineHarness';

/** The steps that many tests share, done by touch as a user does them. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** A string has to equal the accessible name. */
  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Finds visible text. Screens behind the current one stay in the DOM. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).tap();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getByRole('textbox', label).fill(text);
  }

  async openTab(name: string): Promise<void> {
    await this.getByRole('tab', name).tap();
  }

  /** Opens a tool from the Tools tab and chooses its source documents. */
  async openTool(name: string, titles: string[] = []): Promise<void> {
    await this.openTab('Tools');
    await this.tapButton(new RegExp(`^${name}`));
    if (titles.length === 1) {
      await this.tapButton('Choose a document');
      await this.tapButton(titles[0]);
    } else if (titles.length > 1) {
      await this.tapButton('Add documents');
      for (const title of titles) {
        await this.getByRole('checkbox', title).tap();
      }
      await this.tapButton(`Add ${titles.length} documents`);
    }
  }

  /** Taps a button that opens the system's picker, and picks `files` there. */
  async pickFiles(buttonName: string | RegExp, files: TestFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: getMimeType(name),
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Starts in the Library. */
  async importFiles(files: TestFile[]): Promise<void> {
    await this.tapButton('Add to Library');
    await this.pickFiles('Import from Files', files);
    await this.getByText('No documents yet')
      .or(this.getByText('Importing…'))
      .first()
      .waitFor({ state: 'hidden' });
  }

  /** Imports a PDF and opens it in the Viewer. */
  async openFile(file: TestFile): Promise<void> {
    await this.importFiles([file]);
    await this.tapButton(file.name.replace(/\.pdf$/, ''));
  }

  async search(query: string): Promise<void> {
    await this.getByRole('searchbox', 'Search titles and text').fill(query);
  }

  /** Taps a button that opens the share sheet, and returns the file that the recipient gets. */
  async receiveSharedFile(buttonName: string | RegExp = 'Share'): Promise<TestFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Ends the app and starts it again at the Library. */
  async relaunch(): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('tablist').waitFor();
  }
}
