import { normalizeCodeText, parseShareCode, SHARE_CODE_LENGTH } from '@gabarit/core/routes/shareCode';
import { MAX_CODE_INPUT_LENGTH } from '@gabarit/core/schemas/share';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CodeScannerCard } from '../components/routes/CodeScannerCard';
import { ImportPreviewCard } from '../components/routes/ImportPreviewCard';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { RequestErrorNotice } from '../components/ui/RequestErrorNotice';
import { Screen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { showToast } from '../components/ui/Toast';
import { TYPOGRAPHY } from '../constants/theme';
import { useImportPreview, type PreparedImport } from '../hooks/useImportPreview';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';
import { getErrorCode } from '../services/api/RequestError';

export function ImportRouteScreen({ navigation }: ScreenProps<'ImportRoute'>): ReactElement {
  const { t } = useTranslation();
  const { routes } = useAccount();
  const [codeText, setCodeText] = useState('');
  const [isCodeSubmitted, setIsCodeSubmitted] = useState(false);
  const code = parseShareCode(codeText);
  const { data: preparedImport, error: lookupError, isFetching, refetch } = useImportPreview(code);
  const importMutation = useMutation({
    mutationFn: (request: PreparedImport) => routes.importRoute(request.code, request.routeId),
  });

  function handleCodeChange(text: string): void {
    setCodeText(text);
    setIsCodeSubmitted(normalizeCodeText(text).length >= SHARE_CODE_LENGTH);
    importMutation.reset();
    if (parseShareCode(text)) Keyboard.dismiss();
  }

  function submitCode(): void {
    setIsCodeSubmitted(true);
    if (code) void refetch();
  }

  function handleImportSuccess(): void {
    navigation.goBack();
    showToast(t('routes.import.added'));
  }

  function getCodeError(): string | null {
    if (lookupError) return t(`errors.${getErrorCode(lookupError)}`);
    return isCodeSubmitted && !code ? t('errors.SHARE_CODE_INVALID') : null;
  }

  const footer = preparedImport ? (
    <>
      <RequestErrorNotice error={importMutation.error} />
      <Button
        icon="add"
        label={t('routes.import.add')}
        isLoading={importMutation.isPending}
        onPress={() => importMutation.mutate(preparedImport, { onSuccess: handleImportSuccess })}
      />
    </>
  ) : (
    <Button label={t('routes.import.find')} disabled={!codeText.trim()} isLoading={isFetching} onPress={submitCode} />
  );

  return (
    <Screen title={t('routes.import.title')} onBack={navigation.goBack} footer={footer}>
      <Card>
        <TextField
          label={t('routes.import.codeLabel')}
          icon="keypad"
          hint={preparedImport ? undefined : t('routes.import.codeHint')}
          error={getCodeError()}
          value={codeText}
          maxLength={MAX_CODE_INPUT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.codeInput}
          onChangeText={handleCodeChange}
          onSubmitEditing={submitCode}
        />
      </Card>
      {preparedImport ? (
        <ImportPreviewCard preview={preparedImport.preview} />
      ) : (
        <CodeScannerCard onCode={handleCodeChange} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: TYPOGRAPHY.headline.fontSize, fontWeight: TYPOGRAPHY.headline.fontWeight, letterSpacing: 3 },
});
