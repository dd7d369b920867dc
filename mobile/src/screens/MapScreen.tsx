import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapControls, useControlsPadding } from '../components/map/MapControls';
import { NetworkDialog } from '../components/map/NetworkDialog';
import { buildUserMarker } from '../components/map/UserPin';
import { useDraftRecovery } from '../components/reports/composer/draftPersistence';
import { useHomeCamera } from '../hooks/map/useHomeCamera';
import { useHomeMarkers } from '../hooks/map/useHomeMarkers';
import { useNetworkSelection } from '../hooks/map/useNetworkSelection';
import { useTeLines } from '../hooks/map/useTeLines';
import { useUserPosition } from '../hooks/map/useUserPosition';
import { useServices } from '../hooks/useServices';
import { useAppNavigation } from '../navigators/screenParams';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().platform;
  const navigation = useAppNavigation();
  const padding = useControlsPadding();
  const { position: userPosition, requestPosition } = useUserPosition({ shouldPrompt: true });
  const { viewport, mapProps, moveCamera, centerOnUser } = useHomeCamera(userPosition);
  const lines = useTeLines(viewport);
  const markers = useHomeMarkers(viewport, moveCamera);
  const { selection, selectAt, clearSelection } = useNetworkSelection(viewport);
  useDraftRecovery();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) centerOnUser(position);
  }

  return (
    <View style={styles.screen}>
      <MapView
        {...mapProps}
        lines={lines}
        markers={userPosition ? [buildUserMarker(userPosition, t), ...markers] : markers}
        padding={padding}
        onPress={selectAt}
        onLongPress={(position) => navigation.navigate('ReportComposer', { position })}
      />
      <MapControls viewport={viewport} onLocate={locateUser} />
      {selection && <NetworkDialog selection={selection} onClose={clearSelection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
