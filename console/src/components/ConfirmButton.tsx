// A button that asks before it acts.
import { useId, useRef } from 'react';
import { Button } from './Button';

interface Props {
  label: string;
  question: string;
  consequence: string;
  disabled: boolean;
  onConfirm: () => void;
}

export function ConfirmButton({ label, question, consequence, disabled, onConfirm }: Props) {
  const dialog = useRef<HTMLDialogElement>(null);
  const questionId = useId();
  return (
    <>
      <Button look="danger" disabled={disabled} onClick={() => dialog.current?.showModal()}>
        {label}
      </Button>
      <dialog ref={dialog} className="card" aria-labelledby={questionId}>
        <form method="dialog" className="stack">
          <h2 id={questionId}>{question}</h2>
          <p className="muted">{consequence}</p>
          <div className="actions">
            <Button type="submit" look="plain">
              Cancel
            </Button>
            <Button type="submit" look="danger" onClick={onConfirm}>
              {label}
            </Button>
          </div>
        </form>
      </dialog>
    </>
  );
}
