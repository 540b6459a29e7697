import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Import from 'lucide-react-native/icons/import';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { type DateRangeParams, parseDateRange } from '@/features/reels/movements/date-range';
import { DateRangeControl } from '@/features/reels/movements/DateRangeControl';
import { JobFilter } from '@/features/reels/movements/filters';
import { useJobSelection } from '@/features/reels/movements/use-job-selection';

import { ExportCard } from './export/ExportCard';
import { useExport } from './export/use-export';
import { FileCard } from '@/components/FileCard';

function ImportSection({ isPrimary }: { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  return (
    <Section title={t('spreadsheets.import.section')}>
      <FileCard
        icon={FileSpreadsheet}
        title={t('spreadsheets.import.cardTitle')}
        description={t('spreadsheets.import.description')}
      >
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon={Import}
          label={t('spreadsheets.import.title')}
          isLocked={isLocked}
          onPress={() => runPremium(() => router.navigate('/import'))}
        />
      </FileCard>
    </Section>
  );
}

export function SpreadsheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<DateRangeParams & { first?: 'usage' }>();
  const [dateRange, setDateRange] = useState(() => parseDateRange(params));
  const job = useJobSelection();
  const exporter = useExport({ dateRange, jobKey: job.selection?.value ?? null });
  const isUsageFirst = params.first === 'usage';

  const usageCard = (
    <ExportCard kind="usage" exporter={exporter} isPrimary={isUsageFirst}>
      <DateRangeControl value={dateRange} onChange={setDateRange} />
      <JobFilter {...job} />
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
