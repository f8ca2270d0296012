import type { IsoDate } from '../date/isoDate';

/** The system's modal date picker. It is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}
