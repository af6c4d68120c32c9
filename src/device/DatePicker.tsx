/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: string;
  onSelect: (date: string) => void;
  /** Called when the picker is dismissed, and also after `onSelect`. */
  onClose: () => void;
}
