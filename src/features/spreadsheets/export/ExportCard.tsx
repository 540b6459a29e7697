import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { SaveToFolderButton } from '@/components/controls/SaveToFolderButton';
import { TaskProgressBar } from '@/components/display/TaskProgressBar';
import { FileCard } from '@/components/layout/FileCard';
import type { ExportKind } from '@/features/reports/csv/export-table';
import type { Exporter } from '@/features/reports/csv/use-export';
import { useTranslation } from '@/utils/i18n/use-translation';

import { EXPORT_TABLES } from './export-tables';

const ICONS = { reels: 'list', movements: 'history', usage: 'tag' } as const;

interface ExportCardProps {
  kind: ExportKind;
  exporter: Exporter;
  isPrimary?: boolean;
  /** The export's own controls. */
  children?: ReactNode;
}

export function ExportCard({ kind, exporter, isPrimary, children }: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  const fraction = exporter.progress?.kind === kind ? exporter.progress.fraction : null;
  return (
    <FileCard
      icon={ICONS[kind]}
      title={t(`spreadsheets.exports.${kind}.title`)}
      description={t(`spreadsheets.exports.${kind}.description`)}
    >
      {children}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="share"
        label={t(`spreadsheets.exports.${kind}.action`)}
        isBusy={fraction !== null}
        isDisabled={exporter.progress !== null}
        onPress={() => exporter.startExport(EXPORT_TABLES[kind], 'shareSheet')}
      />
      <SaveToFolderButton
        subject={t(`spreadsheets.exports.${kind}.title`)}
        isDisabled={exporter.progress !== null}
        onPress={() => exporter.startExport(EXPORT_TABLES[kind], 'directory')}
      />
      {fraction !== null && fraction > 0 && fraction < 1 && (
        <TaskProgressBar label={t('spreadsheets.exports.progress')} fraction={fraction} />
      )}
    </FileCard>
  );
}
