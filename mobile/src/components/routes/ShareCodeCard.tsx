import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADII, SPACING } from '../../constants/theme';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareCode } from '../../hooks/useShareCode';
import type { OpenRoute } from '../../services/routes/openRoute';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { showToast } from '../ui/Toast';

const QR_SIZE_PX = 216;

/** The QR code and the typed code of a route. */
export function ShareCodeCard({ openRoute }: { openRoute: OpenRoute }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const { data: shareCode, error, refetch } = useShareCode(openRoute);

  if (!shareCode) {
    if (isOnline) return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('routes.share.offlineTitle')}
        message={t('routes.share.offlineMessage')}
      />
    );
  }

  const { code, expiresAt } = shareCode;
  const copyCode = (): void =>
    void setStringAsync(code).then(() => showToast(t('routes.share.copied')), showErrorToast);

  return (
    <Card>
      {/* Black on white in the dark theme too, because some scanners do not read an inverted code. */}
      <View accessible role="img" aria-label={t('routes.share.qrCode')} style={styles.qrCode}>
        <QRCode value={code} size={QR_SIZE_PX} quietZone={SPACING.xl} />
      </View>
      <View>
        <AppText
          variant="figure"
          isCentered
          selectable
          maxFontSizeMultiplier={1.3}
          aria-label={[...code].join(' ')}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="detail" isMuted isCentered>
          {t('routes.share.validUntil', { date: formatter.formatDate(expiresAt) })}
        </AppText>
      </View>
      <Button icon="copy" label={t('routes.share.copy')} onPress={copyCode} />
      <AppText variant="detail" isMuted isCentered>
        {t('routes.share.explanation')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', borderRadius: RADII.input, overflow: 'hidden' },
  code: { letterSpacing: 5 },
});
