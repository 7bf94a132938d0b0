import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerService } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 6, 3, 23, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: LATE_EVENING.getTime(), utcOffset: 0 } };

afterEach(() => jest.restoreAllMocks());

describe('the Android dialog', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function pickDate() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const service = createDatePickerService();
    if (service.presentation !== 'dialog') throw new Error('presentation is not "dialog"');
    return service.pickDate('2027-06-12');
  }

  it('resolves to the local calendar day', async () => {
    openDialog.mockImplementation(({ onValueChange }) =>
      onValueChange?.(CHANGE_EVENT, LATE_EVENING),
    );

    expect(await pickDate()).toBe('2027-07-03');
  });

  it('resolves to null on dismissal', async () => {
    openDialog.mockImplementation(({ onDismiss }) => onDismiss?.());

    expect(await pickDate()).toBeNull();
  });

  it('rejects when it cannot open', async () => {
    openDialog.mockImplementation(({ onError }) => onError?.(new Error('E_NO_ACTIVITY')));

    await expect(pickDate()).rejects.toThrow('E_NO_ACTIVITY');
  });
});

describe('the iOS calendar', () => {
  function renderCalendar(onChange = jest.fn()) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const service = createDatePickerService();
    if (service.presentation !== 'inline') throw new Error('presentation is not "inline"');
    render(<service.Calendar value="2027-06-12" onChange={onChange} accentColor="purple" />);
  }

  it('shows the value at local midnight', () => {
    renderCalendar();

    expect(screen.root).toHaveProp('value', new Date(2027, 5, 12));
  });

  it('reports the local calendar day', () => {
    const onChange = jest.fn();
    renderCalendar(onChange);

    fireEvent(screen.root, 'valueChange', CHANGE_EVENT, LATE_EVENING);

    expect(onChange).toHaveBeenCalledWith('2027-07-03');
  });
});
