import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import type { NetworkSelection } from '../../hooks/map/useNetworkSelection';
import { usePrescriptionTexts } from '../../hooks/map/usePrescriptionTexts';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';

function PrescriptionTexts({ selection }: { selection: NetworkSelection }): ReactElement {
  const { t } = useTranslation();
  const { data: texts, isPending } = usePrescriptionTexts(selection);
  if (isPending) return <LoadingState />;
  if (!texts) return <Notice tone="warning" icon="cloud-offline" message={t('map.prescriptionsFailed')} />;
  if (texts.length === 0) return <AppText isMuted>{t('map.noPrescription')}</AppText>;
  return (
    <AppText variant="detail" accessibilityLanguage="fr">
      {texts.join('\n\n')}
    </AppText>
  );
}

/** The networks of a tapped road, the convoys that each admits, and the road's prescriptions. */
export function NetworkDialog({ selection, onClose }: { selection: NetworkSelection; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { teColors } = useTheme();
  return (
    <Dialog icon="git-network" title={t('map.roadNetworks')} onClose={onClose}>
      {selection.categories.map((category) => (
        <ListRow
          key={category}
          leading={<View style={[styles.swatch, { backgroundColor: teColors[category] }]} />}
          title={t('map.network', { category })}
          subtitle={t(`map.admittedConvoys.${category}`)}
        />
      ))}
      <Divider />
      <SectionHeading title={t('map.prescriptions')} />
      <PrescriptionTexts selection={selection} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 46, height: 8, borderRadius: RADII.pill },
});
