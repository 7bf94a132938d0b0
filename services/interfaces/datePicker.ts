import type { ComponentType } from 'react';

export interface CalendarProps {
  value: string;
  onChange: (value: string) => void;
  accentColor: string;
}

/** A modal system dialog, or a calendar view that the app embeds. Dates are `yyyy-MM-dd`. */
export type DatePickerService =
  | {
      presentation: 'dialog';
      /** Resolves to null when the user dismisses the dialog. */
      pickDate(initialValue: string): Promise<string | null>;
    }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };
