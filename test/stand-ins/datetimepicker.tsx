import { View } from 'react-native';

export interface PickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** iOS draws the picker as a view. */
export default function DateTimePicker(props: PickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** Android opens a dialog, which is held here until a test answers it. */
export const DateTimePickerAndroid = {
  showing: null as PickerProps | null,
  open(props: PickerProps) {
    if (props.mode === 'datetime') throw new Error('Android has no combined date and time dialog');
    DateTimePickerAndroid.showing = props;
  },
};
