import { countConflicts } from '@gabarit/core/conflicts/conflictCounts';
import { SIGNING_HEIGHT_M } from '@gabarit/core/conflicts/severity';
import { hasUnverifiedHeight, isConflict } from '@gabarit/core/guidance/alertTargets';
import type { AssessedStructure, RouteCheck, RouteWarning } from '@gabarit/core/schemas/routeCheck';
import type { TFunction } from 'i18next';
import type { Tone } from '../../constants/theme';

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/**
 * Never calls a route clear or safe. Without a red conflict, a convoy above the signing height reads first about the
 * clearances that no sign would announce.
 */
export function getCheckSummary(
  check: Pick<RouteCheck, 'convoy' | 'structures'> | null,
  t: TFunction,
): { message: string; tone: Tone } {
  if (!check?.convoy) return { message: t('common.notChecked'), tone: 'neutral' };

  const counts = countConflicts(check.structures);
  const [redText, amberText, unknownText] = (['red', 'amber', 'unknown'] as const).map(
    (severity) => counts[severity] > 0 && t(`common.severityCounts.${severity}`, { count: counts[severity] }),
  );
  if (redText) return { message: joinDetails([redText, amberText, unknownText]), tone: 'error' };

  const knownText = amberText || t('common.noKnownConflict');
  const details = check.convoy.heightM > SIGNING_HEIGHT_M ? [unknownText, knownText] : [knownText, unknownText];
  return { message: joinDetails(details), tone: amberText ? 'warning' : 'brand' };
}

export function getWarningText({ code, condition }: RouteWarning, t: TFunction): string {
  return joinDetails([t(`conflicts.warnings.${code}`), condition]);
}

/** What qualifies a structure's worst limit: its community origin, its lanes, an exemption. Empty when nothing does. */
export function getConflictNote(structure: AssessedStructure, t: TFunction): string {
  const { severity, margins, exemption } = structure;
  if (severity === 'unknown') return t('conflicts.unknownClearance');
  const { measurementMethod, failingLanes, isUpperBound } = margins.at(0) ?? {};
  return joinDetails([
    measurementMethod && t(`conflicts.measurements.${measurementMethod}`),
    failingLanes && t('conflicts.failingLanes', { count: failingLanes.length, lanes: failingLanes.join(', ') }),
    isUpperBound && t('conflicts.upperBound'),
    exemption && t(`conflicts.exemptions.${exemption}`),
    isConflict(structure) && hasUnverifiedHeight(structure) && t('conflicts.unknownClearance'),
  ]);
}
