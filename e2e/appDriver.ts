import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {createI18n} from '../locales/i18n';

/** Matches a whole label, or the first parts of one that joins several texts. */
const matchLabel = (label: string) =>
  new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(, |$)`);

/** Operates the preview as a user does, in either language. */
export class AppDriver {
  page: Page;
  t = createI18n('en').t;

  constructor(page: Page) {
    this.page = page;
  }

  async openPreview(query: Record<string, string> = {}) {
    this.t = createI18n(query.language ?? 'en').t;
    await this.page.goto(`/?${new URLSearchParams(query)}`);
  }

  getControl(role: string, label: string) {
    // A dialog is rendered after the screen that it covers.
    return this.page.getByRole(role, {name: matchLabel(label)}).last();
  }

  getButton(label: string) {
    return this.getControl('button', label);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  pressButton(label: string) {
    return this.getButton(label).click();
  }

  selectOption(label: string) {
    return this.getControl('radio', label).click();
  }

  toggleSwitch(label: string) {
    return this.getControl('switch', label).click();
  }

  fillField(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  openTab(name: string) {
    return this.getControl('tab', this.t(`tabs.${name}`)).click();
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  async openWork(title: string) {
    await this.openTab('Works');
    await this.pressButton(title);
  }

  async chooseMenuAction(label: string) {
    await this.pressButton(this.t('common.moreActions'));
    await this.pressButton(label);
  }

  async submitPicker(value: string) {
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.pressButton(this.t('common.done'));
  }

  async pickValue(label: string, value: string) {
    await this.pressButton(label);
    await this.submitPicker(value);
  }

  /** Fills the open wizard and stops before Create. */
  async fillWizard({
    title,
    category,
    submissionDate,
    eventDate,
    isPlannedByHours,
    pageCount,
  }) {
    const {t} = this;
    await this.fillField(t('workForm.title'), title);
    await this.selectOption(t(`categories.${category}`));
    await this.pressButton(t('newWork.next'));
    await this.pickValue(t('workForm.submissionDate'), submissionDate);
    if (eventDate) {
      await this.pickValue(t('workForm.eventDate'), eventDate);
    }
    await this.pressButton(t('newWork.next'));
    if (isPlannedByHours) {
      await this.toggleSwitch(t('workForm.planByHours'));
    }
    if (pageCount) {
      await this.fillField(t('workForm.pageCount'), pageCount);
    }
  }

  /** The step list ignores touches until it has measured and positioned its rows. */
  async waitForDragHandle(stepName: string) {
    const handle = this.getButton(this.t('steps.reorder', {name: stepName}));
    await this.page
      .locator('[style*="position: absolute"]', {has: handle})
      .waitFor();
    return handle;
  }

  /** Presses the centre of `locator` and moves the pointer, without releasing it. */
  async startDrag(locator: Locator, offsetX: number, offsetY: number) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await this.page.mouse.down();
    const moveCount = 20;
    for (let index = 1; index <= moveCount; index++) {
      // Gesture handlers read the pointer once per frame.
      await this.page.evaluate(
        () => new Promise(resolve => requestAnimationFrame(resolve)),
      );
      const fraction = index / moveCount;
      await this.page.mouse.move(
        x + width / 2 + offsetX * fraction,
        y + height / 2 + offsetY * fraction,
      );
    }
  }

  async dragBy(locator: Locator, offsetX: number, offsetY: number) {
    await this.startDrag(locator, offsetX, offsetY);
    await this.page.mouse.up();
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async readSharedFile(label: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(label),
    ]);
    return {
      fileName: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  async dropFile(text: string) {
    await this.getControl('tab', this.t('tabs.Today')).waitFor();
    const dataTransfer = await this.page.evaluateHandle(content => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], 'export.json'));
      return transfer;
    }, text);
    await this.page.dispatchEvent('body', 'drop', {dataTransfer});
  }
}
