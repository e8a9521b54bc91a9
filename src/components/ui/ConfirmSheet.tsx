import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseText } from './BaseText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Shows progress on the confirm button and keeps the sheet open. */
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Details below the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeUnlessBusy = (): void => {
    if (!isBusy) onClose();
  };
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isBusy}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="secondary" isDisabled={isBusy} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={closeUnlessBusy} footer={buttons}>
      <BaseText>{message}</BaseText>
      {children}
    </Sheet>
  );
}
