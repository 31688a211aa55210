import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/AppServices';

const DIALOG_STYLE: CSSProperties = { border: 'none', borderRadius: 16, padding: 24 };
const FORM_STYLE: CSSProperties = { display: 'grid', gap: 12 };
const CONTROL_STYLE: CSSProperties = { font: '16px system-ui', minHeight: 44 };

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A date input in a browser dialog stands in for the system date picker. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, onSelect, onDismiss } = props;
  return (
    <dialog ref={showDialog} aria-label="Choose a date" style={DIALOG_STYLE} onClose={onDismiss}>
      <form action={(form) => onSelect(String(form.get('date')))} style={FORM_STYLE}>
        <input
          type="date"
          name="date"
          aria-label="Chosen date"
          required
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          style={CONTROL_STYLE}
        />
        <button type="submit" style={CONTROL_STYLE}>
          OK
        </button>
        <button type="button" style={CONTROL_STYLE} onClick={onDismiss}>
          Dismiss
        </button>
      </form>
    </dialog>
  );
}
