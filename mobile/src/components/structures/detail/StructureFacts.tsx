import type { Measurement } from '@gabarit/core/schemas/measurement';
import type { AssessedStructure } from '@gabarit/core/schemas/routeCheck';
import type { Structure } from '@gabarit/core/schemas/structure';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../conflicts/conflictWording';
import { FlagReportDialog } from '../../reports/FlagReportDialog';
import { formatMeasurement } from '../../reports/reportDisplay';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';
import { Row } from '../../ui/Stack';
import { StructureSign } from '../LimitSign';
import { getStructureTitle, listLimitTexts, listStructureQualifiers } from '../structureDisplay';

export function StructureHeader({ structure }: { structure: AssessedStructure }): ReactElement {
  const { t } = useTranslation();
  const exemptionText = structure.exemption && t(`conflicts.exemptions.${structure.exemption}`);
  return (
    <Row>
      <StructureSign structure={structure} size={58} />
      <View style={styles.titles}>
        <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.15}>
          {getStructureTitle(structure, t)}
        </AppText>
        <AppText variant="detail" isMuted>
          {joinDetails([
            ...listStructureQualifiers(structure, t),
            exemptionText,
            structure.source === 'community' && t('structures.communitySource'),
          ])}
        </AppText>
      </View>
    </Row>
  );
}

export function LaneHeightsNotice({ laneHeightsM }: { laneHeightsM: (number | null)[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const heights = laneHeightsM.map((heightM) =>
    heightM === null ? '?' : formatter.formatDimension('height', heightM),
  );
  return <Notice tone="neutral" message={t('structures.laneHeights', { heights: joinDetails(heights) })} />;
}

export function MeasurementCard({ measurement }: { measurement: Measurement }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isFlagging, setIsFlagging] = useState(false);
  const methodText = t(`conflicts.measurements.${measurement.method}`);
  return (
    <Card>
      <ListRow
        icon="people"
        tone="accent"
        title={formatMeasurement(measurement, t, formatter)}
        subtitle={`${methodText}\n${formatter.formatAge(measurement.measuredAt)}`}
        trailing={
          <IconButton
            variant="plain"
            tone="neutral"
            icon="flag-outline"
            label={t('structures.flagMeasurement')}
            onPress={() => setIsFlagging(true)}
          />
        }
      />
      {isFlagging && <FlagReportDialog reportId={measurement.reportId} onClose={() => setIsFlagging(false)} />}
    </Card>
  );
}

/** Each provider's own figures, since they can disagree. */
export function SourcesCard({ sources }: Pick<Structure, 'sources'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <SectionHeading title={t('structures.sources')} />
      {sources.map((source, index) => {
        const limitsText = joinDetails(listLimitTexts(source, t, formatter)) || t('structures.noLimitStated');
        const dateText = source.sourceUpdatedAt
          ? formatter.formatDate(source.sourceUpdatedAt)
          : t('structures.undated');
        return (
          <ListRow
            key={index}
            icon="layers"
            tone="neutral"
            title={t(`structures.providers.${source.provider}`)}
            subtitle={`${limitsText}\n${dateText}`}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
