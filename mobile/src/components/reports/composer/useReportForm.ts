import { toPoint } from '@gabarit/core/geometry/position';
import {
  EMPTY_MEASUREMENT_INPUTS,
  parseMeasurementInputs,
  type MeasurementErrors,
} from '@gabarit/core/reports/parseMeasurementInputs';
import { useMemo, useState } from 'react';
import { useAccount } from '../../../hooks/useServices';
import type { StackParams } from '../../../navigators/screenParams';
import type { ReportDraft } from '../../../services/reports/reportDraftStorage';
import { useDraftAutosave } from './draftPersistence';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useReportPosition, type ReportPosition } from './useReportPosition';
import { useStructureChoice, type StructureChoice } from './useStructureChoice';

type ComposerParams = StackParams['ReportComposer'];
type ReportFields = Pick<ReportDraft, 'type' | 'text' | 'measurementInputs'>;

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

function createEmptyDraft({ structure, position }: ComposerParams): ReportDraft {
  return {
    type: null,
    text: '',
    measurementInputs: EMPTY_MEASUREMENT_INPUTS,
    position: position ?? structure?.location.coordinates ?? null,
    structureId: structure?.id,
    photos: [],
  };
}

export function useReportForm(params: ComposerParams): ReportForm {
  const { reports } = useAccount();
  const initialDraft = params.draft ?? createEmptyDraft(params);
  const [fields, setFields] = useState<ReportFields>(initialDraft);
  const [status, setStatus] = useState<ReportForm['status']>('editing');
  const { measurements, errors: measurementErrors } = parseMeasurementInputs(fields.measurementInputs);
  const hasMeasurementError = Object.keys(measurementErrors).length > 0;
  const reportPosition = useReportPosition(initialDraft.position);
  const { position } = reportPosition;
  const structureChoice = useStructureChoice(params.structure, initialDraft.structureId, position, measurements);
  const { structureId } = structureChoice;
  const draftPhotos = useDraftPhotos(initialDraft.photos);
  const { photos } = draftPhotos;
  const text = fields.text.trim();
  const hasContent = text !== '' || photos.length > 0 || measurements.length > 0 || hasMeasurementError;
  const hasUnsavedContent = hasContent && status !== 'saved';
  const draft = useMemo(() => ({ ...fields, position, structureId, photos }), [fields, position, structureId, photos]);
  useDraftAutosave(hasUnsavedContent ? draft : null);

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
    try {
      await reports.submitReport(
        { type: fields.type, location: toPoint(position), text, structureId, measurements },
        photos.map(({ uri }) => uri),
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
    hasUnsavedContent,
    updateFields: (changes) => setFields((previousFields) => ({ ...previousFields, ...changes })),
    submitForm,
  };
}
