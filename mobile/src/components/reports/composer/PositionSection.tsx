import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SectionCard } from '../../ui/SectionCard';
import { Touchable } from '../../ui/Touchable';
import { buildPinMarker, PIN_ZOOM } from './pinMarker';
import { PinPicker } from './PinPicker';
import type { ReportPosition } from './useReportPosition';

export function PositionSection({
  position,
  source,
  locateDevice,
  movePin,
  children,
}: PropsWithChildren<ReportPosition>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().platform;
  const { map, tones } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <SectionCard
      icon="location"
      title={t('reports.position.title')}
      subtitle={t(`reports.position.sources.${source}`)}
      trailing={
        source === 'locating' ? (
          <ActivityIndicator color={tones.brand.text} />
        ) : (
          <IconButton
            variant="plain"
            tone="brand"
            icon="locate"
            label={t('reports.position.useCurrent')}
            onPress={locateDevice}
          />
        )
      }
    >
      {source !== 'unavailable' || position ? (
        <Touchable aria-hidden style={[styles.preview, { backgroundColor: map.land }]} onPress={openPicker}>
          {/* The map ignores touches here, where they scroll the form. */}
          <View style={styles.map}>
            {position && (
              <MapView
                key={position.join()}
                initialCamera={{ center: position, zoom: PIN_ZOOM }}
                lines={[]}
                markers={[buildPinMarker(position, t)]}
              />
            )}
          </View>
        </Touchable>
      ) : null}
      <Button
        variant="tinted"
        size="regular"
        icon="move"
        label={t(position ? 'reports.position.movePin' : 'reports.position.placePin')}
        onPress={openPicker}
      />
      {children}
      {isPickerOpen && (
        <PinPicker initialPosition={position} onConfirm={movePin} onClose={() => setIsPickerOpen(false)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  preview: { height: 132, overflow: 'hidden', borderRadius: RADII.input },
  map: { flex: 1, pointerEvents: 'none' },
});
