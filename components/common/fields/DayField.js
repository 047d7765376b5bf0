import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { atHour, dayOf, formatDay } from '../../../rules/text/days';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { showFailure } from '../Toasts';

/** A YYYY-MM-DD day, in Android's calendar dialog. Noon is a time that every day has. */
export function DayField({ label, value, error, today, onChange }) {
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: atHour(value ?? today, 12),
      onValueChange: (_event, date) => onChange(dayOf(date))?.catch(showFailure),
    });
  return (
    <FieldFrame eager label={label} error={error}>
      <PickerButton
        label={label}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder="Choose a date"
        onPress={open}
      />
    </FieldFrame>
  );
}
