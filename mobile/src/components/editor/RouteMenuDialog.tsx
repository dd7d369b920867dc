import { hasCurrentGeometry } from '@gabarit/core/routes/routeGeometry';
import { MAX_ROUTE_NAME_LENGTH } from '@gabarit/core/schemas/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigators/screenParams';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { useRouteEditor, useRouteState } from './editorContext';

export function RouteMenuDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openRoute } = useRouteEditor();
  const route = useRouteState((state) => state.route);
  // Null until the user types, so that closing does not revert a name that changed meanwhile.
  const [typedName, setTypedName] = useState<string | null>(null);

  /** Every way out of the dialog keeps the typed name. */
  function closeDialog(): void {
    const name = typedName?.trim();
    if (name) openRoute.updateRoute({ name, isNameAutomatic: false });
    onClose();
  }

  function openExport(): void {
    closeDialog();
    navigation.navigate('ExportRoute', { routeId: route.id });
  }

  return (
    <Dialog
      title={t('editor.menu.title')}
      icon="git-branch"
      actions={<Button label={t('editor.done')} onPress={closeDialog} />}
      onClose={closeDialog}
    >
      <TextField
        label={t('editor.menu.name')}
        icon="create-outline"
        value={typedName ?? route.name}
        placeholder={route.name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTypedName}
        onSubmitEditing={closeDialog}
      />
      <Button
        variant="tinted"
        icon="document-text-outline"
        label={t('editor.menu.export')}
        disabled={!hasCurrentGeometry(route)}
        onPress={openExport}
      />
    </Dialog>
  );
}
