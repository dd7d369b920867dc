import type { Report } from '@gabarit/core/schemas/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { Row } from '../../ui/Stack';

const TILES = [
  { field: 'confirmations', icon: 'thumbs-up', tone: 'brand' },
  { field: 'disputes', icon: 'thumbs-down', tone: 'neutral' },
] as const;

export function VoteCounts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      {TILES.map(({ field, icon, tone }) => (
        <Card
          key={field}
          accessible
          aria-label={`${t(`reports.detail.${field}`)}: ${report[field]}`}
          style={styles.tile}
        >
          <IconDisc icon={icon} tone={tone} size={40} />
          <View>
            <AppText variant="detail" isMuted>
              {t(`reports.detail.${field}`)}
            </AppText>
            <AppText variant="headline">{report[field]}</AppText>
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '47%', flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
