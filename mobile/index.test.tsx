import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { createHttpApi } from './src/services/api/httpApi';
import { advanceTime, createTestApp, pressButton, renderOnPhone, replaceText } from './test/testApp';

jest.mock('./src/services/api/httpApi');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));

it('signs in and takes a card payment through the production entry', async () => {
  const { backend, owner } = await createTestApp();
  const { email } = owner.member;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  createHttpApi.mockReturnValue(backend.api);
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  jest.requireActual('./index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const App = getComponent();
  renderOnPhone(<App />);
  await replaceText('Email', email);
  await pressButton('Send me a code');
  await replaceText('Six-digit code', backend.mailer.getSignInCode(email));
  for (const name of ['Sell from this device', /Morgon/, 'Pay', 'Card', 'Approved']) await pressButton(name);

  expect(await screen.findByText('Sale no. 1 paid')).toBeOnTheScreen();
  expect(createHttpApi).toHaveBeenCalledWith('https://api.example.com');
  expect(setItemAsync).toHaveBeenCalledWith('refresh-token', expect.any(String), expect.anything());
  await advanceTime(20_000);
  expect((await owner.request('getDayReport', {})).paymentsByMethod).toEqual({ card: 1200 });
});
