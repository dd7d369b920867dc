import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Product } from '../../platform/billing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

interface OfferChoiceProps {
  products: Product[];
  selectedProduct: Product;
  onSelect(productId: Product['id']): void;
}

export function OfferChoice({ products, selectedProduct, onSelect }: OfferChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  return (
    <Column gap="sm" role="radiogroup">
      {products.map(({ id, priceText }) => {
        const isSelected = id === selectedProduct.id;
        return (
          <Card
            key={id}
            role="radio"
            aria-checked={isSelected}
            style={[styles.offer, { borderColor: isSelected ? tones.brand.text : colors.surface }]}
            onPress={() => onSelect(id)}
          >
            <ListRow
              title={t(`store.periods.${id}`)}
              leading={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={26}
                  color={isSelected ? tones.brand.text : colors.mutedText}
                />
              }
              trailing={<AppText variant="title">{priceText}</AppText>}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { paddingVertical: SPACING.xs, borderWidth: 2 },
});
