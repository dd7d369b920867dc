import { toPosition } from '@gabarit/core/geometry/position';
import { getNextPointKind } from '@gabarit/core/routes/editPoints';
import { formatCoordinates, MAX_COORDINATES_TEXT_LENGTH, parseCoordinates } from '@gabarit/core/routes/coordinates';
import type { Position } from '@gabarit/core/schemas/geometry';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useFormatter } from '../../../hooks/useFormatter';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { useDialogText, useRouteState } from '../editorContext';

interface CoordinatesDialogProps {
  onSubmit(position: Position): void;
  onClose(): void;
}

export function CoordinatesDialog({ onSubmit, onClose }: CoordinatesDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const showError = useErrorToast();
  const nextKind = useRouteState(({ route }) => getNextPointKind(route.points));
  const [text, setText] = useDialogText('coordinates');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const location = parseCoordinates(text, language);

  function submitCoordinates(): void {
    setIsSubmitted(true);
    if (!location) return;
    setText('');
    onClose();
    onSubmit(toPosition(location));
  }

  return (
    <Dialog
      title={t('editor.coordinates.title')}
      icon="keypad"
      actions={<Button icon="add" label={t(`editor.coordinates.add.${nextKind}`)} onPress={submitCoordinates} />}
      onClose={onClose}
    >
      <TextField
        label={t('editor.coordinates.label')}
        value={text}
        hint={
          location
            ? t('editor.coordinates.recognized', { coordinates: formatCoordinates(location) })
            : t('editor.coordinates.examples')
        }
        error={isSubmitted && !location ? t('editor.coordinates.invalid') : null}
        trailing={
          <IconButton
            variant="plain"
            tone="brand"
            icon="clipboard-outline"
            label={t('editor.coordinates.paste')}
            onPress={() => void getStringAsync().then(setText, showError)}
          />
        }
        maxLength={MAX_COORDINATES_TEXT_LENGTH}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitCoordinates}
      />
    </Dialog>
  );
}
