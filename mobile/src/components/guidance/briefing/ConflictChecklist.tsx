import { indexByPass, listDecisiveMargins } from '@gabarit/core/guidance/alertTargets';
import type { RouteStructure } from '@gabarit/core/schemas/routeCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { getConflictNote, joinDetails } from '../../conflicts/conflictWording';
import { StructureSign } from '../../structures/LimitSign';
import { SEVERITY_STYLES } from '../../structures/severityStyle';
import { getStructureTitle } from '../../structures/structureDisplay';
import { AppText } from '../../ui/AppText';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { SectionCard } from '../../ui/SectionCard';
import { Row } from '../../ui/Stack';

interface ChecklistItem {
  key: string;
  structure: RouteStructure;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** One item per red conflict. A conflict whose limit changes in a later check must be acknowledged again. */
export function useConflictChecklist(structures: RouteStructure[]): ChecklistItem[] {
  const [checkedByKey, setCheckedByKey] = useState<Record<string, boolean>>({});
  return [...indexByPass(structures.filter(({ severity }) => severity === 'red'))].map(([passKey, structure]) => {
    const key = `${passKey}:${structure.margins.at(0)?.limit}`;
    const onChange = (isChecked: boolean): void => setCheckedByKey((previous) => ({ ...previous, [key]: isChecked }));
    return { key, structure, isChecked: checkedByKey[key] ?? false, onChange };
  });
}

function ChecklistRow({ item: { structure, isChecked, onChange } }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, tones } = useTheme();
  const marginTexts = listDecisiveMargins(structure).map(
    (margin) => `${t(`common.dimensions.${margin.dimension}`)} ${formatter.formatMargin(margin)}`,
  );
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.background, borderColor: isChecked ? tones.brand.text : colors.border },
      ]}
    >
      <CheckboxRow
        title={getStructureTitle(structure, t)}
        subtitle={joinDetails([
          formatter.formatDistanceAlong(structure.distanceAlongM),
          ...marginTexts,
          getConflictNote(structure, t),
        ])}
        trailing={<StructureSign structure={structure} />}
        isChecked={isChecked}
        onChange={onChange}
      />
    </View>
  );
}

export function ConflictChecklist({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard
      {...SEVERITY_STYLES.red}
      title={t('common.severityCounts.red', { count: items.length })}
      subtitle={t('guidance.briefing.acknowledgeHint')}
    >
      {items.map((item) => (
        <ChecklistRow key={item.key} item={item} />
      ))}
    </SectionCard>
  );
}

export function ChecklistProgress({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const doneCount = items.filter(({ isChecked }) => isChecked).length;
  return (
    <Row>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[styles.bar, { width: `${(100 * doneCount) / items.length}%`, backgroundColor: tones.brand.solid }]}
        />
      </View>
      <AppText variant="caption" isMuted>
        {t('guidance.briefing.acknowledged', { doneCount, totalCount: items.length })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { padding: SPACING.sm, borderWidth: 1.5, borderRadius: RADII.input },
  track: { flex: 1, borderRadius: RADII.pill },
  bar: { height: 6, borderRadius: RADII.pill },
});
