import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

import { Button } from './Button';
import './Dialog.css';

interface DialogProps {
  title: string;
  placement: 'center' | 'side';
  /** Receives the `value` of the submit button that closed the dialog, or an empty string. */
  onClose: (value: string) => void;
  children: ReactNode;
}

export function Dialog({ title, placement, onClose, children }: DialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      dir={i18n.dir()}
      className={`dialog dialog-${placement}`}
      onClose={event => onClose(event.currentTarget.returnValue)}
      onClick={event => {
        // The form fills the dialog, so only a click on the backdrop targets the dialog itself.
        if (event.target === event.currentTarget) event.currentTarget.close();
      }}
    >
      <form method="dialog">
        <header>
          <h2>{title}</h2>
          <Button type="submit" variant="pill" aria-label={t('common.close')}>
            <IoClose aria-hidden />
          </Button>
        </header>
        {children}
      </form>
    </dialog>
  );
}
