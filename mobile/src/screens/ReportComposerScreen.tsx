import { MAX_REPORT_TEXT_LENGTH } from '@gabarit/core/schemas/report';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DiscardGuard } from '../components/reports/composer/DiscardGuard';
import { MeasurementSection } from '../components/reports/composer/MeasurementSection';
import { PhotoSection } from '../components/reports/composer/PhotoSection';
import { PositionSection } from '../components/reports/composer/PositionSection';
import { StructureOffer } from '../components/reports/composer/StructureOffer';
import { useErrorScroll } from '../components/reports/composer/useErrorScroll';
import { useReportForm } from '../components/reports/composer/useReportForm';
import { listReportTypeChoices } from '../components/reports/reportDisplay';
import { Button } from '../components/ui/Button';
import { ChoiceGrid } from '../components/ui/ChoiceGrid';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SectionCard } from '../components/ui/SectionCard';
import { TextField } from '../components/ui/TextField';
import { showToast } from '../components/ui/Toast';
import { useAccount } from '../hooks/useServices';
import type { ScreenProps } from '../navigators/screenParams';

export function ReportComposerScreen({ navigation, route }: ScreenProps<'ReportComposer'>): ReactElement {
  const { t } = useTranslation();
  const canSend = useStore(useAccount().connection, (state) => state.canSend);
  const form = useReportForm(route.params);
  const { scrollRef, recordSectionLayout } = useErrorScroll(form.error);
  const isSaved = form.status === 'saved';

  const closeScreen = useEffectEvent(() => {
    showToast(t(canSend ? 'reports.composer.saved' : 'reports.composer.queued'));
    navigation.goBack();
  });
  // In an effect, so that the discard guard is already off.
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  return (
    <Screen
      title={t('reports.composer.title')}
      scrollRef={scrollRef}
      onBack={navigation.goBack}
      footer={
        <>
          {form.error && <Notice tone="error" message={t(`reports.composer.errors.${form.error}`)} />}
          <Button
            icon={canSend ? 'send' : 'cloud-upload'}
            label={t('reports.composer.send')}
            isLoading={form.status === 'saving' || isSaved}
            disabled={form.draftPhotos.isImporting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View onLayout={(event) => recordSectionLayout('type', event)}>
        <SectionCard icon="megaphone" title={t('reports.composer.typeTitle')}>
          <ChoiceGrid
            choices={listReportTypeChoices(t)}
            selectedValue={form.type}
            onSelect={(type) => form.updateFields({ type })}
          />
        </SectionCard>
      </View>
      <View onLayout={(event) => recordSectionLayout('position', event)}>
        <PositionSection {...form.reportPosition}>
          <StructureOffer {...form.structureChoice} />
        </PositionSection>
      </View>
      <PhotoSection {...form.draftPhotos} />
      <View onLayout={(event) => recordSectionLayout('measurements', event)}>
        <MeasurementSection
          inputs={form.measurementInputs}
          errors={form.measurementErrors}
          onChange={(measurementInputs) => form.updateFields({ measurementInputs })}
        />
      </View>
      <SectionCard icon="create" title={t('reports.composer.detailsTitle')} subtitle={t('reports.composer.optional')}>
        <TextField
          multiline
          label={t('reports.composer.text')}
          placeholder={t('reports.composer.textPlaceholder')}
          hint={`${form.text.length} / ${MAX_REPORT_TEXT_LENGTH}`}
          maxLength={MAX_REPORT_TEXT_LENGTH}
          value={form.text}
          onChangeText={(text) => form.updateFields({ text })}
        />
      </SectionCard>
      <DiscardGuard isEnabled={form.hasUnsavedContent} />
    </Screen>
  );
}
