import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { FileCard } from '@/components/layout/FileCard';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import type { PickerOption } from '@/components/overlays/PickerSheet';
import { type DateRangeParams, parseDateRange } from '@/features/movements/filters/date-range';
import { DateRangeControl } from '@/features/movements/filters/DateRangeControl';
import { JobFilter } from '@/features/movements/filters/filters';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useExport } from '@/features/reports/csv/use-export';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ExportCard } from './export/ExportCard';
import { UndoImportButton } from './import/UndoImportButton';

function ImportSection({ isPrimary }: { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return (
    <Section title={t('spreadsheets.import.section')}>
      <FileCard
        icon="file-spreadsheet"
        title={t('spreadsheets.import.cardTitle')}
        description={t('spreadsheets.import.description')}
      >
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="import"
          label={t('spreadsheets.import.title')}
          isLocked={isLocked}
          onPress={() => runPremium(() => router.navigate('/import'))}
        />
        <UndoImportButton />
      </FileCard>
    </Section>
  );
}

export function SpreadsheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<DateRangeParams & { first?: 'usage' }>();
  const [dateRange, setDateRange] = useState(() => parseDateRange(params));
  const [job, setJob] = useState<PickerOption<number> | null>(null);
  const exporter = useExport({ dateRange, jobId: job?.value, job: job?.label });
  const isUsageFirst = params.first === 'usage';

  const usageCard = (
    <ExportCard kind="usage" exporter={exporter} isPrimary={isUsageFirst}>
      <DateRangeControl value={dateRange} onChange={setDateRange} />
      <JobFilter selection={job} onChange={setJob} />
    </ExportCard>
  );
  const exportSection = (
    <Section title={t('spreadsheets.exports.section')}>
      {isUsageFirst && usageCard}
      <ExportCard kind="reels" exporter={exporter} />
      <ExportCard kind="movements" exporter={exporter} />
      {!isUsageFirst && usageCard}
      <Notice message={t('spreadsheets.exports.hint')} />
    </Section>
  );
  const importSection = <ImportSection isPrimary={!isUsageFirst} />;

  return (
    <Screen title={t('spreadsheets.title')} aside={isUsageFirst ? exportSection : importSection}>
      {isUsageFirst ? importSection : exportSection}
    </Screen>
  );
}
