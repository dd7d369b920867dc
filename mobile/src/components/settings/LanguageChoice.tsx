import { LANGUAGES } from '@gabarit/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { ChoiceGrid } from '../ui/ChoiceGrid';

/** Each language is named in itself, so that a driver finds theirs whatever the app shows. */
export function LanguageChoice({ onSelect }: { onSelect?(): void }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const showErrorToast = useErrorToast();
  return (
    <ChoiceGrid
      choices={LANGUAGES.map((language) => ({
        value: language,
        label: t('settings.language.name', { lng: language }),
      }))}
      selectedValue={useStore(settings, (state) => state.language)}
      onSelect={(language) => {
        settings.saveState({ language }).catch(showErrorToast);
        onSelect?.();
      }}
    />
  );
}
