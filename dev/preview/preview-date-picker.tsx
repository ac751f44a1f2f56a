import "react-day-picker/style.css";
import "./preview-date-picker.css";
import type { DateTimePickerProps } from "@expo/ui/community/datetime-picker";
import type { ReactNode } from "react";
import { DayPicker } from "react-day-picker";

export function PreviewDatePicker({
  value,
  maximumDate,
  onValueChange,
}: DateTimePickerProps): ReactNode {
  function selectDate(date: Date): void {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    onValueChange?.({ nativeEvent }, date);
  }

  return (
    <DayPicker
      required
      mode="single"
      captionLayout="dropdown"
      className="date-picker"
      selected={value}
      defaultMonth={value}
      endMonth={maximumDate}
      disabled={maximumDate && { after: maximumDate }}
      onSelect={selectDate}
    />
  );
}
