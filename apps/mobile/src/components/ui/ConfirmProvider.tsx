import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmContext, type Confirm, type ConfirmRequest } from '../../hooks/useConfirm';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { OverlayProvider } from './Overlay';

interface PendingRequest extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

/** Provides `useConfirm`. It encloses the overlay host so that a sheet's content can ask too. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const confirm = useCallback<Confirm>(
    newRequest => new Promise(resolve => setRequest({ ...newRequest, resolve })),
    [],
  );

  const settleRequest = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };

  return (
    <ConfirmContext value={confirm}>
      <OverlayProvider>
        {children}
        {request && (
          <Dialog onDismiss={() => settleRequest(false)}>
            <AppText role="heading" variant="sheetTitle">
              {request.title}
            </AppText>
            <AppText color="secondaryText">{request.message}</AppText>
            <ButtonRow>
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => settleRequest(false)}
              />
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
              />
            </ButtonRow>
          </Dialog>
        )}
      </OverlayProvider>
    </ConfirmContext>
  );
}
