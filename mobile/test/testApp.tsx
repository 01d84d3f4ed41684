import { jest } from '@jest/globals';
import { createFakeBackend } from '@muselet/dev/fakeApi';
import { createMemoryServices } from '@muselet/dev/memoryServices';
import { ShopClient, signInByCode } from '@muselet/dev/shopClient';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, TextInput } from 'react-native';
import { AppRoot } from '../src/AppRoot';
import { loadSession } from '../src/stores/session';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Creates a shop with three items on the fake API, and a signed-out device. */
export async function createTestApp() {
  const backend = createFakeBackend();
  const owner = await ShopClient.createShop(backend);
  const items = [
    await owner.addItem({ name: 'Morgon', basePriceCents: 1200, stockQty: 10, barcode: '3760001000013' }),
    await owner.addItem({ name: 'Fleurie', basePriceCents: 1500, stockQty: 10 }),
    await owner.addItem({ name: 'Chiroubles', basePriceCents: 1100, stockQty: 10 }),
  ];
  const services = {
    ...createMemoryServices(backend.api),
    haptics: { play: jest.fn() },
    keepScreenAwake: () => jest.fn(),
    SheetTextInput: TextInput,
  };
  return { backend, owner, items, services };
}

export function renderOnPhone(element) {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(element);
}

export function renderApp(services) {
  renderOnPhone(<AppRoot services={services} />);
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function replaceText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openRoute(path) {
  act(() => router.navigate(path));
  await advanceTime(100);
}

/** Opens the Register as a signed-in member with `role`, on a device that sells. */
export async function openRegister(role = 'owner', serviceOverrides = {}) {
  const app = await createTestApp();
  const { member } = role === 'owner' ? app.owner : await app.owner.addMember(role);
  const session = await loadSession(app.services);
  await session.signIn(await signInByCode(app.backend, member.email));
  renderApp({ ...app.services, ...serviceOverrides });
  await pressButton('Sell from this device');
  await screen.findByRole('button', { name: /Morgon/ });
  return app;
}
