import { act, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { toNoonDate, type ServiceDate } from '../../lib/timetable/calendar';
import { parseClockTime } from '../../lib/timetable/clockTime';

function getPickerProps() {
  return screen.UNSAFE_getByType(DateTimePickerModal).props;
}

export function isDateSelectable(date: ServiceDate): boolean {
  const { minimumDate, maximumDate } = getPickerProps();
  return minimumDate <= toNoonDate(date) && toNoonDate(date) <= maximumDate;
}

/** Confirms `date` in the open date picker. */
export async function pickDate(date: ServiceDate): Promise<void> {
  if (!isDateSelectable(date)) throw new Error(`The picker blocks the date ${date}`);
  await act(async () => getPickerProps().onConfirm(toNoonDate(date)));
}

/** Confirms `clockTime` (HH:MM) in the open time picker. */
export async function pickTime(clockTime: string): Promise<void> {
  const localTime = new Date(getPickerProps().date);
  localTime.setHours(0, parseClockTime(clockTime));
  await act(async () => getPickerProps().onConfirm(localTime));
}
