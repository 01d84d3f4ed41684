import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { SIGN_IN_CODE_LIFETIME_MS } from '@muselet/domain';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  advanceTime,
  createTestApp,
  openRegister,
  openRoute,
  pressButton,
  renderApp,
  replaceText,
} from '../test/testApp';

describe('sign-in', () => {
  let backend, email;

  beforeEach(async () => {
    const app = await createTestApp();
    backend = app.backend;
    email = app.owner.member.email;
    renderApp(app.services);
    await replaceText('Email', email);
  });

  async function requestCode() {
    await pressButton('Send me a code');
    await screen.findByText('Check your email');
    return backend.mailer.getSignInCode(email);
  }

  it('accepts a code that is pasted with spaces and words', async () => {
    const code = await requestCode();

    await replaceText('Six-digit code', `Your code: ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Will you sell here?')).toBeOnTheScreen();
  });

  it('refuses a wrong code, then accepts the right one typed after it', async () => {
    const code = await requestCode();

    await replaceText('Six-digit code', code === '000000' ? '111111' : '000000');
    expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
    const input = screen.getByLabelText('Six-digit code');
    for (const digit of code) fireEvent.changeText(input, input.props.value + digit);

    expect(await screen.findByText('Will you sell here?')).toBeOnTheScreen();
  });

  it('refuses an expired code, then accepts a new one', async () => {
    const code = await requestCode();
    backend.clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS);

    await replaceText('Six-digit code', code);
    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
    await pressButton('Send a new code');
    await replaceText('Six-digit code', backend.mailer.getSignInCode(email));

    expect(await screen.findByText('Will you sell here?')).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    backend.failureMode = 'down';
    await pressButton('Send me a code');
    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();

    backend.failureMode = null;
    await pressButton('Retry');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  let backend, owner, services;

  beforeEach(async () => {
    ({ backend, owner, services } = await openRegister());
    await pressButton(/Morgon/);
    await pressButton('Pay');
  });

  /** Waits for more than one sync interval, then returns the sales that the server holds. */
  async function listSyncedSales() {
    await advanceTime(20_000);
    return (await owner.request('listSales', {})).sales;
  }

  it('completes a one-item cash sale at the third tap', async () => {
    await pressButton('Cash');

    expect(await screen.findByText('Sale no. 1 paid')).toBeOnTheScreen();
    expect(await listSyncedSales()).toMatchObject([
      { number: 1, payments: [{ method: 'cash', amountCents: 1200 }] },
    ]);
  });

  it('completes a sale while the server is down, and sends it later', async () => {
    backend.failureMode = 'down';
    await pressButton('Card');
    expect(await screen.findByText('Sale no. 1 paid')).toBeOnTheScreen();
    expect(await screen.findByText('Offline – sales saved on this device')).toBeOnTheScreen();

    backend.failureMode = null;

    expect(await listSyncedSales()).toMatchObject([
      { payments: [{ method: 'card', externalRef: 'FAKE-1' }] },
    ]);
  });

  it.each(['declined', 'cancelled'])('leaves the sale open for cash after a %s card', async (outcome) => {
    services.cardTerminal.outcome = outcome;
    await pressButton('Card');
    expect(
      await screen.findByText(`${outcome} and the sale is still unpaid`, { exact: false }),
    ).toBeOnTheScreen();
    expect(await listSyncedSales()).toEqual([]);

    await pressButton('Cash');

    expect(await listSyncedSales()).toMatchObject([{ number: 1, payments: [{ method: 'cash' }] }]);
  });

  it('stays open after a failed storage write, and records one sale on the retry', async () => {
    const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Cash');
    expect(await screen.findByText(/This device could not save/)).toBeOnTheScreen();
    expect(screen.getByText('Amount due')).toBeOnTheScreen();
    expect(await listSyncedSales()).toEqual([]);

    setItem.mockRestore();
    await pressButton('Cash');

    expect(await listSyncedSales()).toMatchObject([{ number: 1 }]);
  });
});

describe('closing the day', () => {
  it('shows the reason for a 409, and issues the Z on the next attempt', async () => {
    const { backend, owner } = await openRegister();
    await openRoute('/close-day');
    backend.failureMode = 'conflict';

    await pressButton('Close and issue Z no. 1');
    await pressButton('Close day');
    expect(await screen.findByText('The totals have changed')).toBeOnTheScreen();
    expect((await owner.request('listZReports', {})).zReports).toEqual([]);

    backend.failureMode = null;
    await pressButton('Close and issue Z no. 1');
    await pressButton('Close day');
    await advanceTime(100);
    expect((await owner.request('listZReports', {})).zReports).toMatchObject([{ number: 1 }]);
  });
});

describe('an edited form', () => {
  async function editLineSheet() {
    await openRegister();
    await userEvent.longPress(screen.getByRole('button', { name: /Morgon/ }));
    await userEvent.press(await screen.findByRole('radio', { name: '×6' }));
    await pressButton('Close');
  }

  it('stays in its sheet when the user keeps editing', async () => {
    await editLineSheet();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  });

  it('closes its sheet once the changes are discarded', async () => {
    await editLineSheet();

    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Quantity')).toBeNull();
  });

  it('asks before a cash count is left', async () => {
    await openRegister();
    await openRoute('/close-day');
    await replaceText('Cash counted', '110');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('a cashier', () => {
  beforeEach(() => openRegister('cashier'));

  it('has the Stock tab instead of the Catalogue', () => {
    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.getByRole('tab', { name: 'Stock' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Catalogue' })).toBeNull();
  });

  it('can give a discount of 20 % but not of 21 %', async () => {
    await userEvent.longPress(screen.getByRole('button', { name: /Morgon/ }));
    await replaceText('Discount', '21');
    await pressButton('Add to cart');
    expect(await screen.findByText('More than 20 % off the list price needs an owner')).toBeOnTheScreen();

    await replaceText('Discount', '20');
    await pressButton('Add to cart');

    expect(await screen.findByRole('button', { name: 'View cart, 1 item, 9.60 €' })).toBeOnTheScreen();
  });
});
