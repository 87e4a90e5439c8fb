import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../src/locales/i18n';
import { DateTimeField } from '../../src/device/phone/DateTimeField';
import { useToastStore } from '../../src/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2030, 2, 4, 18, 0);
const PICKED_DAY = new Date(2030, 2, 9, 18, 0);
const PICKED_DATE_TIME = new Date(2030, 2, 9, 9, 30);
const PICKER_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(<DateTimeField label="Deadline" value={INITIAL_DATE.getTime()} onChange={onChange} />);
});

if (Platform.OS === 'ios') {
  describe('DateTimeField on iOS', () => {
    it('shows the value in one picker for date and time', () => {
      expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
        mode: 'datetime',
        value: INITIAL_DATE,
      });
    });

    it('reports the picked time in milliseconds', () => {
      fireEvent(
        screen.UNSAFE_getByType(DateTimePicker),
        'valueChange',
        PICKER_EVENT,
        PICKED_DATE_TIME,
      );
      expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
    });
  });
} else {
  describe('DateTimeField on Android', () => {
    const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    const confirmDialog = (date: Date) => getOpenDialog()?.onValueChange?.(PICKER_EVENT, date);

    beforeEach(() => {
      fireEvent.press(screen.getByText('4 Mar 2030, 18:00'));
    });

    it('opens the date dialog at the value', () => {
      expect(getOpenDialog()).toMatchObject({ mode: 'date', value: INITIAL_DATE });
    });

    it('opens the time dialog on the picked day', () => {
      confirmDialog(PICKED_DAY);
      expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
    });

    it('reports one value, after both dialogs are confirmed', () => {
      confirmDialog(PICKED_DAY);
      confirmDialog(PICKED_DATE_TIME);
      expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
    });

    it('reports the day after one dialog in date mode', () => {
      render(
        <DateTimeField mode="date" label="To" value={INITIAL_DATE.getTime()} onChange={onChange} />,
      );
      fireEvent.press(screen.getByText('4 Mar 2030'));
      confirmDialog(PICKED_DAY);
      expect(onChange.mock.calls).toEqual([[PICKED_DAY.getTime()]]);
    });

    it('tells the user when a dialog cannot open', () => {
      getOpenDialog()?.onError?.(new Error('No current activity'));
      expect(useToastStore.getState().message).toBe('Something went wrong. Try again.');
    });
  });
}
