import type { ProProductId } from '@gabarit/core/schemas/entitlement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferChoice } from '../components/store/OfferChoice';
import { ProFeaturesCard } from '../components/store/ProFeaturesCard';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { LoadingState } from '../components/ui/LoadingState';
import { Notice } from '../components/ui/Notice';
import { RetryNotice } from '../components/ui/RetryNotice';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { useProAccess } from '../hooks/account/useProAccess';
import { usePurchases } from '../hooks/account/usePurchases';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigators/screenParams';

export function StoreScreen({ navigation }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entitlement, productsQuery, isFree } = useProAccess();
  const { isPurchasing, isRestoring, hasQueuedPurchase, notice, purchaseProduct, restorePurchases } = usePurchases();
  const [selectedProductId, setSelectedProductId] = useState<ProProductId>();
  // Nobody is offered what they have already paid for.
  const canPurchase = !entitlement && !hasQueuedPurchase;
  const products = (canPurchase && productsQuery.data) || [];
  const selectedProduct = products.find(({ id }) => id === selectedProductId) ?? products.at(0);

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {selectedProduct && (
        <Button
          label={t('store.buy', { period: t(`store.periods.${selectedProduct.id}`), price: selectedProduct.priceText })}
          isLoading={isPurchasing}
          disabled={isRestoring}
          onPress={() => purchaseProduct(selectedProduct.id)}
        />
      )}
      <Button
        variant="text"
        size="regular"
        label={t('store.restore')}
        isLoading={isRestoring}
        disabled={isPurchasing}
        onPress={restorePurchases}
      />
    </>
  );

  return (
    // The key scrolls back to the confirmation after a purchase.
    <Screen
      key={String(canPurchase)}
      title={t('store.title')}
      footer={!entitlement && footer}
      onBack={navigation.goBack}
    >
      {entitlement && (
        <SectionCard
          icon="checkmark-circle"
          tone="success"
          title={t('store.active')}
          subtitle={
            entitlement.activeUntil && t('store.activeUntil', { date: formatter.formatDate(entitlement.activeUntil) })
          }
        />
      )}
      {!entitlement && hasQueuedPurchase && <Notice icon="time" message={t('store.awaitingVerification')} />}
      {!entitlement && isFree && (
        <SectionCard icon="lock-open" tone="success" title={t('store.free.title')} subtitle={t('store.free.text')} />
      )}
      <ProFeaturesCard />
      {selectedProduct && (
        <OfferChoice products={products} selectedProduct={selectedProduct} onSelect={setSelectedProductId} />
      )}
      {canPurchase && productsQuery.isPending && <LoadingState />}
      {canPurchase && productsQuery.isLoadingError && (
        <RetryNotice message={t('store.unreachable')} onRetry={productsQuery.refetch} />
      )}
      <Notice icon="shield-checkmark" message={t('store.safetyIsFree')} />
      {!isFree && (
        <AppText variant="caption" isMuted isCentered>
          {t('store.terms')}
        </AppText>
      )}
    </Screen>
  );
}
