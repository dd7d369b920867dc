import { getNextPointKind, reversePoints } from '@gabarit/core/routes/editPoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADII, SPACING, TOUCH_SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { useRouteEditor, useRouteState, type MapFocusProps } from './editorContext';
import { listRoutePositions } from './EditorMap';

/** The three buttons form a column, or a row when the map is lower than this. */
const BUTTONS_LENGTH = 3 * (TOUCH_SIZES.regular + SPACING.sm);

export function getControlsWidth(mapHeight: number): number {
  return mapHeight < BUTTONS_LENGTH ? BUTTONS_LENGTH : TOUCH_SIZES.regular;
}

function MapInstruction({ message }: { message: string }): ReactElement {
  const { tones, shadows } = useTheme();
  const { solid, onSolid } = tones.neutral;
  return (
    <Row gap="sm" style={[styles.instruction, { backgroundColor: solid, boxShadow: shadows.floating }]}>
      <Icon name="finger-print" size={24} color={onSolid} />
      <AppText variant="label" color={onSolid} style={styles.instructionText}>
        {message}
      </AppText>
    </Row>
  );
}

/** Floats over the map: what to do next, and the buttons that apply to the whole route. */
export function EditorMapControls({ mapHeight, onFocusMap }: MapFocusProps & { mapHeight: number }): ReactElement {
  const { t } = useTranslation();
  const editor = useRouteEditor();
  const points = useRouteState(({ route }) => route.points);
  const canUndo = useStore(editor.history, ({ past }) => past.length > 0);
  const canRedo = useStore(editor.history, ({ future }) => future.length > 0);
  const nextKind = getNextPointKind(points);

  return (
    <View style={styles.overlay}>
      {nextKind !== 'via' && <MapInstruction message={t(`editor.instructions.${nextKind}`)} />}
      <Column gap="sm" style={[styles.buttons, mapHeight < BUTTONS_LENGTH && styles.buttonRow]}>
        {(canUndo || canRedo || nextKind === 'via') && (
          <Row gap="sm">
            {canRedo && <IconButton icon="arrow-redo" label={t('editor.redo')} onPress={() => editor.redoEdit()} />}
            <IconButton
              icon="arrow-undo"
              label={t('editor.undo')}
              disabled={!canUndo}
              onPress={() => editor.undoEdit()}
            />
          </Row>
        )}
        {nextKind === 'via' && (
          <>
            <IconButton
              icon="swap-vertical"
              label={t('editor.swap')}
              onPress={() => editor.editPoints(reversePoints)}
            />
            <IconButton
              icon="scan-outline"
              label={t('editor.showRoute')}
              onPress={() => onFocusMap(listRoutePositions(editor.openRoute.getState().route))}
            />
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  buttons: { alignItems: 'flex-end', marginLeft: 'auto', pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  instruction: {
    flexShrink: 1,
    minHeight: TOUCH_SIZES.regular,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    pointerEvents: 'none',
  },
  instructionText: { flexShrink: 1 },
});
