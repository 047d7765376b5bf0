import DateTimePicker from '@react-native-community/datetimepicker';
import { atHour, dayOf, formatDay } from '../../../rules/text/days';
import { FieldFrame } from './FieldFrame';
import { WheelPicker } from './WheelPicker';

/** A YYYY-MM-DD day, on a wheel: the calendar's days are too small for gloves. */
export function DayField({ label, value, error, today, onChange }) {
  return (
    <FieldFrame eager label={label} error={error}>
      <WheelPicker
        label={label}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder="Choose a date"
        start={value ?? today}
        onChange={onChange}
        wheel={(day, turn) => (
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="light"
            value={atHour(day, 12)}
            onValueChange={(_event, date) => turn(dayOf(date))}
          />
        )}
      />
    </FieldFrame>
  );
}
