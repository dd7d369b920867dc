import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { Prescription } from '@gabarit/core/schemas/teSection';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrescriptionCard } from '../conflicts/PrescriptionCard';
import { Dialog } from '../ui/Dialog';

interface PrescriptionsDialogProps {
  /** Kept while the dialog is open, so that the text does not vanish when the section ends. */
  initialPrescriptions: Prescription[];
  convoy: Convoy;
  onClose(): void;
}

export function PrescriptionsDialog({ initialPrescriptions, convoy, onClose }: PrescriptionsDialogProps): ReactElement {
  const { t } = useTranslation();
  const [prescriptions] = useState(initialPrescriptions);
  return (
    <Dialog title={t('guidance.prescriptions')} icon="document-text" tone="accent" onClose={onClose}>
      {prescriptions.map((prescription) => (
        <PrescriptionCard key={prescription.id} prescription={prescription} convoy={convoy} />
      ))}
    </Dialog>
  );
}
