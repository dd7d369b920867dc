import { getEligibleNetworks, MAX_NETWORK_AXLE_LOAD_T } from '@gabarit/core/regulation/networks';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import type { TeCategory } from '@gabarit/core/schemas/teSection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

/** A TE network's name with its color on the map. */
export function NetworkPill({ category }: { category: TeCategory }): ReactElement {
  const { tones, teColors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones.neutral.tint }]}>
      <View style={[styles.dot, { backgroundColor: teColors[category] }]} />
      <AppText variant="label">{category}</AppText>
    </Row>
  );
}

export function EligibleNetworks({ convoy }: { convoy: Convoy }): ReactElement {
  const { t } = useTranslation();
  const networks = getEligibleNetworks(convoy);
  if (networks.length === 0) {
    return <Notice tone="neutral" message={t('convoy.noNetwork', { maxAxleLoad: MAX_NETWORK_AXLE_LOAD_T })} />;
  }
  return (
    <Row gap="xs" isWrapping accessible aria-label={t('convoy.eligibleNetworks', { networks: networks.join(', ') })}>
      {networks.map((category) => (
        <NetworkPill key={category} category={category} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 30, paddingHorizontal: 10, borderRadius: RADII.pill },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
