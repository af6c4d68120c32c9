import { useRef, type ReactNode } from 'react';

import type { DatePickerProps } from '@/src/device/DatePicker';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker({
  isOpen,
  title,
  value,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  if (!isOpen) {
    return null;
  }
  return (
    <dialog ref={showDialog} className="date-dialog" aria-label={title} onClose={onClose}>
      <form method="dialog" onSubmit={() => onSelect(inputRef.current?.value ?? value)}>
        <label>
          {title}
          <input ref={inputRef} type="date" max="9999-12-31" defaultValue={value} required />
        </label>
        <button type="button" onClick={onClose}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>
  );
}
