import { areConvoysEqual } from '@gabarit/core/convoy/areConvoysEqual';
import type { Convoy } from '@gabarit/core/schemas/convoy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigators/screenParams';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface ConvoyProfileChipsProps {
  convoy: Convoy | null;
  onSelect(convoy: Convoy): void;
}

/** The saved convoys and, for a form that starts empty, the last one entered. None is applied without a tap. */
export function ConvoyProfileChips({ convoy, onSelect }: ConvoyProfileChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profiles, lastConvoy } = useStore(useAccount().convoyProfiles);
  const [previousConvoy] = useState(convoy ? null : lastConvoy);
  const choices =
    previousConvoy && !profiles.some((profile) => areConvoysEqual(profile.convoy, previousConvoy))
      ? [{ id: 'lastConvoy', name: t('convoy.lastConvoy'), convoy: previousConvoy }, ...profiles]
      : profiles;
  if (choices.length === 0) return null;

  return (
    <Row gap="xs">
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {choices.map((choice) => (
          <Chip
            key={choice.id}
            label={choice.name}
            isSelected={areConvoysEqual(choice.convoy, convoy)}
            onPress={() => onSelect(choice.convoy)}
          />
        ))}
      </ScrollView>
      <IconButton
        variant="plain"
        tone="brand"
        icon="list"
        label={t('convoy.profiles.title')}
        onPress={() => navigation.navigate('ConvoyProfiles')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
