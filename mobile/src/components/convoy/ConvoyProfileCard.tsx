import { getConvoyValue } from '@gabarit/core/conflicts/margin';
import { getConvoyCategory } from '@gabarit/core/regulation/networks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { ConvoyProfile } from '../../stores/convoyProfileStore';
import { joinDetails } from '../conflicts/conflictWording';
import { DimensionIcon } from '../structures/DimensionIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { EligibleNetworks } from './NetworkPills';

const DIMENSIONS = ['length', 'width', 'height', 'weight'] as const;

export function ConvoyProfileCard({
  profile: { name, convoy },
  onPress,
}: {
  profile: ConvoyProfile;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();

  return (
    <Card onPress={onPress}>
      <ListRow
        icon="truck"
        title={name}
        subtitle={joinDetails([
          t('convoy.category', { category: getConvoyCategory(convoy) }),
          t('convoy.axleCount', { axles: convoy.axles }),
        ])}
        trailing={<Icon name="chevron-forward" size={20} color={colors.mutedText} />}
      />
      <Row gap="sm" isWrapping style={[styles.dimensions, { backgroundColor: colors.background }]}>
        {DIMENSIONS.map((dimension) => {
          const valueText = formatter.formatDimension(dimension, getConvoyValue(convoy, dimension));
          return (
            <Row key={dimension} gap="xs">
              <DimensionIcon dimension={dimension} color={tones.brand.text} />
              <AppText variant="label" aria-label={`${t(`common.dimensions.${dimension}`)} ${valueText}`}>
                {valueText}
              </AppText>
            </Row>
          );
        })}
      </Row>
      <EligibleNetworks convoy={convoy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dimensions: { justifyContent: 'space-between', padding: SPACING.md, borderRadius: RADII.input },
});
