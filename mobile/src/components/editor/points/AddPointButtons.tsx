import { toPosition } from '@gabarit/core/geometry/position';
import type { Position } from '@gabarit/core/schemas/geometry';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserPosition } from '../../../hooks/map/useUserPosition';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { useRouteEditor, type MapFocusProps } from '../editorContext';
import { useAddPoint } from '../useAddPoint';
import { CoordinatesDialog } from './CoordinatesDialog';

export function AddPointButtons({ onFocusMap }: MapFocusProps): ReactElement {
  const { t } = useTranslation();
  const { openRoute } = useRouteEditor();
  const addPoint = useAddPoint();
  const { requestPosition } = useUserPosition();
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

  function addAndShowPoint(position: Position): void {
    addPoint(position);
    onFocusMap(openRoute.getState().route.points.map(toPosition));
  }

  const locating = useMutation({
    mutationFn: requestPosition,
    onSuccess: (position) => position && addAndShowPoint(position),
  });

  return (
    <Row gap="sm" isWrapping>
      <Button
        variant="tinted"
        size="regular"
        icon="locate"
        label={t('editor.points.currentPosition')}
        isLoading={locating.isPending}
        style={styles.button}
        onPress={() => locating.mutate()}
      />
      <Button
        variant="tinted"
        size="regular"
        icon="keypad-outline"
        label={t('editor.coordinates.title')}
        style={styles.button}
        onPress={() => setIsEnteringCoordinates(true)}
      />
      {isEnteringCoordinates && (
        <CoordinatesDialog onSubmit={addAndShowPoint} onClose={() => setIsEnteringCoordinates(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
