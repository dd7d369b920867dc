import { deletePoint } from '@gabarit/core/routes/editPoints';
import { numberPoints } from '@gabarit/core/routes/numberPoints';
import { formatCoordinates } from '@gabarit/core/routes/coordinates';
import { MAX_POINT_LABEL_LENGTH } from '@gabarit/core/schemas/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ChoiceGrid } from '../../ui/ChoiceGrid';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/Toast';
import { useRouteEditor, useRouteState } from '../editorContext';
import { getPointKindLabel } from '../PointPin';
import { applyPointMove, listPointMoves, POINT_MOVE_STYLES } from './pointMoves';

export function PointDialog({ pointId, onClose }: { pointId: string; onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const { points, snappedPoints } = useRouteState((state) => state.route);
  const point = numberPoints(points).find(({ id }) => id === pointId);
  const [name, setName] = useState(point?.label ?? '');
  if (!point) return null;

  /** Every way out of the dialog keeps the typed name. */
  function closeDialog(): void {
    editor.renamePoint(pointId, name);
    onClose();
  }

  function handleDelete(): void {
    closeDialog();
    editor.editPoints((current) => deletePoint(current, pointId));
    showToast(t('editor.points.deleted'), 'neutral', { label: t('editor.undo'), onPress: () => editor.undoEdit() });
  }

  const actions = (
    <Row gap="sm" isWrapping>
      <Button
        variant="tinted"
        tone="error"
        icon="trash-outline"
        label={t('common.delete')}
        style={styles.action}
        onPress={handleDelete}
      />
      <Button label={t('editor.done')} style={styles.action} onPress={closeDialog} />
    </Row>
  );

  return (
    <Dialog title={getPointKindLabel(point, t)} icon="location" actions={actions} onClose={closeDialog}>
      <TextField
        label={t('editor.points.name')}
        icon="create-outline"
        value={name}
        placeholder={snappedPoints.at(point.order)?.roadName ?? undefined}
        hint={formatCoordinates(point)}
        maxLength={MAX_POINT_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={closeDialog}
      />
      <ChoiceGrid
        choices={listPointMoves(point, points).map((move) => ({
          value: move,
          label: t(`editor.points.${move}`),
          ...POINT_MOVE_STYLES[move],
        }))}
        onSelect={(move) => {
          closeDialog();
          editor.editPoints((current) => applyPointMove(current, point, move));
        }}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
