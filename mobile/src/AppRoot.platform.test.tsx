import { afterEach, describe, expect, it, jest } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { recordRenders } from '../test/recordRenders';
import { advanceTime, openRegister, openRoute, pressButton } from '../test/testApp';
import { NativeDatePicker } from './services/device/NativeDatePicker';

afterEach(() => {
  jest.restoreAllMocks();
});

it('re-renders only its tile and the cart when an item is added', async () => {
  await openRegister();
  await pressButton(/Morgon/);
  await advanceTime(1000);
  const tile = screen.getByRole('button', { name: /Fleurie/ });

  const renderCounts = await recordRenders(() => userEvent.press(tile));

  expect(renderCounts).toEqual({ ItemTile: 1, CartDock: 1, CartPill: 1 });
});

it('restarts after a render error and keeps the cart', async () => {
  const Viewfinder = () => {
    throw new Error('The camera view failed to render');
  };
  await openRegister('owner', { scanner: { checkPermission: async () => true, Viewfinder } });
  await pressButton(/Morgon/);
  jest.spyOn(console, 'error').mockImplementation(jest.fn());

  await pressButton(/Scan/);
  expect(await screen.findByText('Muselet has stopped')).toBeOnTheScreen();
  await pressButton('Restart');

  expect(await screen.findByRole('button', { name: 'View cart, 1 item, 12.00 €' })).toBeOnTheScreen();
});

it('renders every screen that takes no parameter', async () => {
  const { owner } = await openRegister();
  await owner.recordSale();
  const consoleError = jest.spyOn(console, 'error');
  const paths = require
    .context('./app/(shop)')
    .keys()
    .filter((fileName) => !/\[|_layout|invoices\/new/.test(fileName))
    .map((fileName) => fileName.replace(/^\.(\/\(tabs\))?|(index)?\.tsx$/g, ''));

  for (const path of paths) {
    await openRoute(path);
    expect([path, screen.queryByText('Muselet has stopped')]).toEqual([path, null]);
    act(() => router.canDismiss() && router.dismissAll());
  }

  expect(paths).toContain('/statistics');
  expect(consoleError).not.toHaveBeenCalled();
});

if (Platform.OS === 'android')
  describe('Android', () => {
    const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    it('closes only the top sheet on the back button', async () => {
      await openRegister();
      await pressButton(/Morgon/);
      await pressButton(/View cart/);
      await pressButton('Park');
      expect(await screen.findByText('Park this order')).toBeOnTheScreen();

      pressBackButton();
      expect(screen.queryByText('Park this order')).toBeNull();
      expect(screen.getByRole('heading', { name: 'Cart' })).toBeOnTheScreen();

      pressBackButton();
      expect(screen.queryByRole('heading', { name: 'Cart' })).toBeNull();
      expect(screen.getByRole('button', { name: /View cart/ })).toBeOnTheScreen();
    });

    it('returns from Payment to the same cart on the back button', async () => {
      await openRegister();
      await pressButton(/Morgon/);
      await pressButton('Pay');

      pressBackButton();

      expect(await screen.findByRole('button', { name: 'View cart, 1 item, 12.00 €' })).toBeOnTheScreen();
      expect(screen.queryByText('Amount due')).toBeNull();
    });

    it('labels the drop-down picker for a screen reader', async () => {
      await openRegister();
      await openRoute('/items/new');

      expect(await screen.findByLabelText('VAT rate')).toBeOnTheScreen();
    });

    it('opens the date dialog once, although the screen renders again meanwhile', async () => {
      const { open } = NativeModules.RNCDatePicker;
      let resolveDialog;
      open.mockReset().mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
      await openRegister('owner', { DatePicker: NativeDatePicker });
      await openRoute('/export');

      await pressButton(/^From/);
      await userEvent.press(screen.getByText('Last month'));
      resolveDialog({ action: 'dateSetAction', timestamp: new Date(2024, 2, 5, 23, 30).getTime() });

      expect(await screen.findByRole('button', { name: 'From 05/03/2024' })).toBeOnTheScreen();
      expect(open).toHaveBeenCalledTimes(1);
    });

    it('opens the date dialog again after it was dismissed', async () => {
      const { open } = NativeModules.RNCDatePicker;
      open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
      await openRegister('owner', { DatePicker: NativeDatePicker });
      await openRoute('/export');

      await pressButton(/^From/);
      await pressButton(/^From/);

      expect(open).toHaveBeenCalledTimes(2);
    });
  });

if (Platform.OS === 'ios')
  describe('iOS', () => {
    it('chooses a VAT rate on a wheel in a sheet', async () => {
      await openRegister();
      await openRoute('/items/new');

      await pressButton('VAT rate');
      const wheel = screen.UNSAFE_getByType('RNCPicker');
      const newIndex = wheel.props.items.findIndex(({ value }) => value === '5.5');
      fireEvent(wheel, 'change', { nativeEvent: { newValue: '5.5', newIndex } });
      await pressButton('Done');

      expect(screen.getByRole('button', { name: 'VAT rate' })).toHaveAccessibilityValue({
        text: '5.5\u00A0%',
      });
    });

    it('keeps the calendar open while its month changes, until Done', async () => {
      await openRegister('owner', { DatePicker: NativeDatePicker });
      await openRoute('/export');

      await pressButton(/^From/);
      for (const date of [new Date(2024, 2, 1), new Date(2024, 2, 5)])
        fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      await pressButton('Done');

      expect(screen.getByRole('button', { name: 'From 05/03/2024' })).toBeOnTheScreen();
    });
  });
