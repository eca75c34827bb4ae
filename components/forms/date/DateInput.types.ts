export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  /** The value in words. */
  text: string;
  onChange: (value: Date) => void;
}
