import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDateTimePicker } from '@/src/device/SystemDateTimePicker';

const INITIAL_DATE = new Date(2027, 5, 12, 6, 0);
const PICKED_DATE = new Date(2027, 5, 12, 7, 30);

function renderPicker() {
  const onChange = jest.fn();
  render(
    <SystemDateTimePicker label="Start" mode="time" value={INITIAL_DATE} onChange={onChange} />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('reports the timestamp of a native change event', () => {
    const onChange = renderPicker();
    const nativeEvent = { timestamp: PICKED_DATE.getTime() };
    fireEvent(screen.getByLabelText('Start'), 'change', { nativeEvent });
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('reports nothing when the picker is dismissed', () => {
    const onChange = renderPicker();
    fireEvent(screen.getByLabelText('Start'), 'pickerDismiss');
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  function openDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const onChange = renderPicker();
    fireEvent.press(screen.getByRole('button', { name: 'Start, 06:00' }));
    return { options: open.mock.calls[0][0], onChange };
  }

  test('opens the dialog of its mode at the current value', () => {
    expect(openDialog().options).toMatchObject({ mode: 'time', value: INITIAL_DATE });
  });

  test('reports the value that the dialog returns', () => {
    const { options, onChange } = openDialog();
    options.onValueChange({ nativeEvent: { timestamp: PICKED_DATE.getTime() } }, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});
