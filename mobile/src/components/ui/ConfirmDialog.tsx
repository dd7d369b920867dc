import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  ...dialogProps
}: PropsWithChildren<ConfirmDialogProps>): ReactElement {
  const { t } = useTranslation();
  const tone = isDestructive ? 'error' : 'brand';
  const actions = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'solid' : 'gradient'}
        tone={tone}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="tinted" tone="neutral" onPress={dialogProps.onClose} />
    </>
  );
  return <Dialog tone={tone} actions={actions} {...dialogProps} />;
}
