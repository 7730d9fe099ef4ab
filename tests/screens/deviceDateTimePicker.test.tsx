import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../../lib/dependencies/appDependencies';
import { DeviceDateTimePicker } from '../../lib/dependencies/DeviceDateTimePicker';
import { createI18n } from '../../lib/i18n/createI18n';
import type { Language } from '../../lib/i18n/languages';
import { setDeviceTimeZone } from '../harness/deviceTimeZone';

const VALIDITY = { validFrom: '2027-01-04', validTo: '2027-01-30' };

/** The picker as the native side sees it. Instants are in epoch milliseconds. */
interface NativePicker {
  value: number;
  minimumDate: number;
  maximumDate: number;
  confirmValue(instant: string): Promise<void>;
  cancel(): Promise<void>;
}

function renderPicker(props: DateTimePickerProps, language: Language = 'en'): void {
  const i18n = createI18n(language);
  render(<DeviceDateTimePicker {...props} />, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
}

function getAndroidOpenMock(mode: DateTimePickerProps['mode']) {
  return jest.mocked((mode === 'date' ? NativeDatePicker : NativeTimePicker).open);
}

function openAndroidPicker(props: DateTimePickerProps): NativePicker {
  const openMock = getAndroidOpenMock(props.mode);
  let closeDialog: (result: object) => void;
  openMock.mockImplementationOnce(() => new Promise((resolve) => (closeDialog = resolve)));
  renderPicker(props);
  return {
    ...openMock.mock.lastCall[0],
    confirmValue: (instant) =>
      act(async () => closeDialog({ action: `${props.mode}SetAction`, timestamp: Date.parse(instant) })),
    cancel: () => act(async () => closeDialog({ action: 'dismissedAction' })),
  };
}

function openIosPicker(props: DateTimePickerProps): NativePicker {
  renderPicker(props);
  const nativeView = screen.root.findByType('RNDateTimePicker');
  const { date, minimumDate, maximumDate } = nativeView.props;
  return {
    value: date,
    minimumDate,
    maximumDate,
    async confirmValue(instant) {
      fireEvent(nativeView, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  };
}

const openPicker = Platform.OS === 'ios' ? openIosPicker : openAndroidPicker;

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['America/Toronto', '-05:00'],
  ['Asia/Tokyo', '+09:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('on a phone in %s', (timeZone, offset) => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const openDatePicker = (date = '2027-01-12') =>
    openPicker({ mode: 'date', date, validity: VALIDITY, ...callbacks });
  const formatLocalDate = (instant: number) => new Date(instant).toLocaleDateString('en-CA', { timeZone });

  beforeEach(() => {
    setDeviceTimeZone(timeZone);
    jest.clearAllMocks();
  });

  it('opens on the given date', () => {
    expect(formatLocalDate(openDatePicker().value)).toBe('2027-01-12');
  });

  it('offers the 4th to the 30th, and not the 31st', () => {
    const { minimumDate, maximumDate } = openDatePicker();
    expect([minimumDate, maximumDate].map(formatLocalDate)).toEqual(['2027-01-04', '2027-01-30']);
  });

  it('opens on the last valid date when the given date is later', () => {
    expect(formatLocalDate(openDatePicker('2027-01-31').value)).toBe('2027-01-30');
  });

  it.each([
    ['2027-01-30', '12:00'],
    ['2027-01-20', '00:00'],
    ['2027-01-20', '23:59'],
  ])('confirms %s when the native picker returns it at %s', async (date, time) => {
    await openDatePicker().confirmValue(`${date}T${time}:00${offset}`);
    expect(callbacks.onConfirm.mock.calls).toEqual([[date]]);
  });

  it('never confirms the 31st', async () => {
    await openDatePicker().confirmValue(`2027-01-31T12:00:00${offset}`);
    expect(callbacks.onConfirm.mock.calls).toEqual([['2027-01-30']]);
  });

  it('shows and confirms a time as the wall-clock time', async () => {
    const picker = openPicker({ mode: 'time', minutes: 9 * 60 + 30, ...callbacks });
    expect(new Date(picker.value).toLocaleTimeString('en-GB', { timeZone })).toBe('09:30:00');
    await picker.confirmValue(`2026-01-15T23:45:00${offset}`);
    expect(callbacks.onConfirm.mock.calls).toEqual([[23 * 60 + 45]]);
  });

  it('confirms nothing when it is cancelled', async () => {
    await openDatePicker().cancel();
    expect(callbacks.onCancel).toHaveBeenCalledTimes(1);
    expect(callbacks.onConfirm).not.toHaveBeenCalled();
  });
});

it("labels its buttons in the app's language", () => {
  renderPicker({ mode: 'time', minutes: 0, onConfirm: jest.fn(), onCancel: jest.fn() }, 'de');
  if (Platform.OS === 'ios') expect(screen.getByRole('button', { name: 'Abbrechen' })).toBeOnTheScreen();
  else expect(getAndroidOpenMock('time').mock.lastCall[0].dialogButtons.negative.label).toBe('Abbrechen');
});

it('keeps its value when the given time changes while it is open', () => {
  const props = { mode: 'time', minutes: 9 * 60, onConfirm: jest.fn(), onCancel: jest.fn() } as const;
  const { value } = openPicker(props);
  screen.rerender(<DeviceDateTimePicker {...props} minutes={9 * 60 + 1} />);
  const nativeValue =
    Platform.OS === 'ios'
      ? screen.root.findByType('RNDateTimePicker').props.date
      : getAndroidOpenMock('time').mock.lastCall[0].value;
  expect(nativeValue).toBe(value);
});
