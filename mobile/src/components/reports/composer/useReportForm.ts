import { toPoint } from '@gabarit/core/geometry/position';
import {
  EMPTY_MEASUREMENT_INPUTS,
  parseMeasurementInputs,
  type MeasurementErrors,
  type MeasurementInputs,
} from '@gabarit/core/reports/parseMeasurementInputs';
import type { ReportType } from '@gabarit/core/schemas/report';
import { useState } from 'react';
import { useAccount } from '../../../hooks/useServices';
import type { StackParams } from '../../../navigators/screenParams';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useReportPosition, type ReportPosition } from './useReportPosition';
import { useStructureChoice, type StructureChoice } from './useStructureChoice';

interface ReportFields {
  type: ReportType | null;
  text: string;
  measurementInputs: MeasurementInputs;
}

interface ReportForm extends ReportFields {
  reportPosition: ReportPosition;
  structureChoice: StructureChoice;
  draftPhotos: DraftPhotos;
  /** `invalid` and `failed` follow a submission that did not go through. */
  status: 'editing' | 'invalid' | 'saving' | 'failed' | 'saved';
  error: 'type' | 'position' | 'measurements' | 'storage' | null;
  measurementErrors: MeasurementErrors;
  /** Leaving would lose text, a photo or a measurement. */
  hasUnsavedContent: boolean;
  updateFields(changes: Partial<ReportFields>): void;
  submitForm(): Promise<void>;
}

export function useReportForm({ structure, position: initialPosition }: StackParams['ReportComposer']): ReportForm {
  const { reports } = useAccount();
  const [fields, setFields] = useState<ReportFields>({
    type: null,
    text: '',
    measurementInputs: EMPTY_MEASUREMENT_INPUTS,
  });
  const [status, setStatus] = useState<ReportForm['status']>('editing');
  const { measurements, errors: measurementErrors } = parseMeasurementInputs(fields.measurementInputs);
  const hasMeasurementError = Object.keys(measurementErrors).length > 0;
  const reportPosition = useReportPosition(initialPosition ?? structure?.location.coordinates);
  const { position } = reportPosition;
  const structureChoice = useStructureChoice(structure, position, measurements);
  const draftPhotos = useDraftPhotos();
  const text = fields.text.trim();
  const hasContent = text !== '' || draftPhotos.uris.length > 0 || measurements.length > 0 || hasMeasurementError;

  function findError(): ReportForm['error'] {
    if (status === 'failed') return 'storage';
    if (status !== 'invalid') return null;
    if (!fields.type) return 'type';
    if (!position) return 'position';
    return hasMeasurementError ? 'measurements' : null;
  }

  async function submitForm(): Promise<void> {
    if (!fields.type || !position || hasMeasurementError) return setStatus('invalid');
    setStatus('saving');
    const { structureId } = structureChoice;
    try {
      await reports.submitReport(
        { type: fields.type, location: toPoint(position), text, structureId, measurements },
        draftPhotos.uris,
      );
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }

  return {
    ...fields,
    reportPosition,
    structureChoice,
    draftPhotos,
    status,
    error: findError(),
    measurementErrors: status === 'invalid' ? measurementErrors : {},
    hasUnsavedContent: hasContent && status !== 'saved',
    updateFields: (changes) => setFields((previousFields) => ({ ...previousFields, ...changes })),
    submitForm,
  };
}
