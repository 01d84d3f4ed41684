import type { Backend } from '@muselet/dev/localBackend';
import type { ShopClient } from '@muselet/dev/shopClient';
import type { Language } from '@muselet/domain';
import { getTranslator } from '@muselet/mobile/src/constants/translations/i18n';
import { expect, type Locator, type Page } from '@playwright/test';

const DOUBLE_TAP_INTERVAL_MS = 150;

/** Uses the app as a shopkeeper does: by visible text, labels and roles. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = getTranslator(language);
  }

  isTablet() {
    return this.page.viewportSize().width >= 768;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds a tile or a list row by part of its text. */
  getRow(text: string) {
    return this.page.getByRole('button', { name: text }).first();
  }

  /** Screens behind the current one stay in the document, so they are excluded. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getSheet(title: string) {
    return this.page.getByRole('dialog', { name: title, exact: true });
  }

  /** Finds the figure that follows `label` in a row or a card. */
  getFigure(label: string) {
    return this.getText(label).locator('xpath=following-sibling::*[1]');
  }

  /** The last document sent to the preview's stand-in printer. */
  getPrintedTicket() {
    return this.page.frameLocator('#print-frame').locator('body');
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  tapRow(text: string) {
    return this.getRow(text).click();
  }

  tapChip(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  toggleSwitch(name: string) {
    return this.page.getByRole('switch', { name }).click();
  }

  /** Holds a tile down until its sheet opens. */
  async longPressRow(text: string) {
    await this.getRow(text).hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog').waitFor();
    await this.page.mouse.up();
  }

  /** Taps one point twice. The second tap hits whatever has replaced `target` meanwhile, as a finger does. */
  async doubleTap(target: Locator) {
    await target.hover();
    await target.evaluate(async (element, intervalMs) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const point = { clientX: left + width / 4, clientY: top + height / 2 };
      const tapPoint = () =>
        document
          .elementFromPoint(point.clientX, point.clientY)
          .dispatchEvent(new MouseEvent('click', { ...point, bubbles: true, view: window }));
      tapPoint();
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      tapPoint();
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  goBack() {
    return this.tapButton(this.t('common.back'));
  }

  closeSheet() {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('common.close'), exact: true })
      .click();
  }

  confirmDialog(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) await this.getField(label).fill(text);
  }

  typeSearch(query: string) {
    return this.page.getByRole('searchbox').fill(query);
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async openMenuEntry(title: string) {
    await this.openTab(this.t('shell.tabs.menu'));
    await this.tapRow(title);
  }

  async openSale(number: number) {
    await this.openMenuEntry(this.t('sales.historyTitle'));
    await this.tapRow(this.t('sales.saleNumber', { number }));
  }

  async requestCode(email: string) {
    await this.page.goto('/');
    await this.getField(this.t('common.email')).fill(email);
    await this.tapButton(this.t('auth.sendCode'));
    await this.getField(this.t('auth.codeLabel')).waitFor();
  }

  typeCode(code: string) {
    return this.getField(this.t('auth.codeLabel')).fill(code);
  }

  async signIn({ mailer }: Backend, email: string) {
    await this.requestCode(email);
    await this.typeCode(mailer.getSignInCode(email));
  }

  async addVirtualAuthenticator() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }

  async signOut() {
    await this.openMenuEntry(this.t('menu.signOut'));
    await this.getButton(this.t('auth.sendCode')).waitFor();
  }

  /** Signs in and makes this device a register. */
  async startSelling({ backend, member }: Pick<ShopClient, 'backend' | 'member'>) {
    await this.signIn(backend, member.email);
    await this.tapButton(this.t('registers.sellHere'));
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Signs an owner in on a device that does not sell. */
  async startBackOffice({ backend, member }: Pick<ShopClient, 'backend' | 'member'>) {
    await this.signIn(backend, member.email);
    await this.tapButton(this.t('registers.backOfficeOnly'));
  }

  /** Starts the app again on its first screen, as a phone does. A reload would keep the current route. */
  restartApp() {
    return this.page.goto('/');
  }

  /** On a tablet the cart is always open. */
  async openCart() {
    if (!this.isTablet()) await this.tapRow(this.t('register.viewCart'));
  }

  getCart() {
    return this.page.getByRole(this.isTablet() ? 'region' : 'dialog', {
      name: this.t('register.cart'),
      exact: true,
    });
  }

  async attachCustomer(name: string) {
    await this.tapButton(this.t('customers.customer'));
    await this.typeSearch(name);
    await this.tapRow(name);
  }

  /** Grants the preview's stand-in camera and opens the scanner. */
  async openCamera() {
    await this.page.evaluate(() => sessionStorage.setItem('camera', 'granted'));
    await this.getButton(this.t('scanner.title')).first().click();
    await this.page.getByTestId('viewfinder').waitFor();
  }

  /** Sends one camera frame. */
  showBarcode(barcode: string) {
    return this.page.evaluate((detail) => window.dispatchEvent(new CustomEvent('scan', { detail })), barcode);
  }

  /** Types into the focused field, as a hardware scanner does. */
  async typeBarcode(barcode: string) {
    await this.page.keyboard.type(barcode);
    await this.page.keyboard.press('Enter');
  }

  /** Taps a button and returns the file that it opens in the share sheet. */
  async shareFile(buttonName: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonName)]);
    return download;
  }

  /** Taps a button and answers the file picker that it opens. */
  async pickFile(buttonName: string, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapRow(buttonName)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  startPayment() {
    return this.tapButton(new RegExp(`^${this.t('register.pay')}\\b`));
  }

  async typeOnKeypad(digits: string) {
    for (const digit of digits) await this.tapButton(digit);
  }

  /** Pays the whole cart from Payment's bottom bar. */
  async payCart(method: 'cash' | 'card' = 'cash') {
    await this.startPayment();
    await this.tapButton(this.t(`common.methods.${method}`));
    if (method === 'card') await this.tapButton(this.t('payment.outcomes.approved'));
    await this.getButton(this.t('common.print')).waitFor();
  }

  async sellItem(name: string, method?: 'cash' | 'card') {
    await this.tapRow(name);
    await this.payCart(method);
  }

  async parkCart(name = '') {
    await this.openCart();
    await this.page
      .getByRole('button', { name: this.t('register.park'), exact: true })
      .last()
      .click();
    await this.getField(this.t('register.orderName')).fill(name);
    await this.tapButton(this.t('register.parkOrder'));
  }

  async openCloseDay() {
    await this.openTab(this.t('shell.tabs.day-report'));
    await this.tapButton(this.t('closeDay.title'));
  }

  async submitClose(zNumber: number) {
    await this.tapButton(this.t('closeDay.submit', { number: zNumber }));
    await this.confirmDialog(this.t('closeDay.title'));
  }

  /** Starts a sync cycle without waiting for the periodic one. */
  triggerSync() {
    return this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Cuts the route to the backend only, so that the preview itself can still be reloaded, as an installed app can. */
  async goOffline() {
    await this.page.route('**/api/**', (route) => route.abort());
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
    await this.getText(this.t('shell.offlineBanner')).waitFor();
  }

  async goOnline() {
    await this.page.unroute('**/api/**');
    await this.triggerSync();
    await expect(this.getText(this.t('shell.offlineBanner'))).toBeHidden();
  }
}
