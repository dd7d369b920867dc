import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LanguageChoice } from './LanguageChoice';

export function LanguageButton({ onSelect }: { onSelect(): void }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSelect(): void {
    setIsDialogOpen(false);
    onSelect();
  }

  return (
    <>
      <Button
        variant="floating"
        size="regular"
        icon="globe-outline"
        label={t('settings.language.name')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog icon="language" title={t('settings.language.title')} onClose={() => setIsDialogOpen(false)}>
          <LanguageChoice onSelect={handleSelect} />
        </Dialog>
      )}
    </>
  );
}
