import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Column, Row } from '../ui/Stack';
import { DISCLAIMER_CLAUSES, type DisclaimerClause } from '../../constants/disclaimer';

const CLAUSE_ICONS: Record<DisclaimerClause, IconName> = {
  privateAid: 'document-text',
  judgment: 'eye',
  data: 'resize',
  independence: 'business',
};

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: SPACING.lg }}>
      {DISCLAIMER_CLAUSES.map((clause) => (
        <Row key={clause} style={{ alignItems: 'flex-start' }}>
          <IconDisc icon={CLAUSE_ICONS[clause]} />
          <Column gap="xs" style={{ flex: 1 }}>
            <AppText variant="subtitle">{t(`account.disclaimer.${clause}.title`)}</AppText>
            <AppText variant="detail" isMuted>
              {t(`account.disclaimer.${clause}.text`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
