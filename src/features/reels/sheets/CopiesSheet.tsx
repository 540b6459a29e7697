import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useNumberInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useToast } from '@/components/overlays/Toast';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSaveOperation } from '@/components/use-save';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useFileService } from '@/utils/files/file-service-context';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { buildSeriesNames, findNameSeries } from '../copy-names';
import { copyReel } from '../operations';
import type { ReelSheetProps } from './sheet-props';

const MAX_COPY_COUNT = 200;

export function CopiesSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { photos } = useFileService();
  const sheet = useSheet(onClosed);
  const saveOperation = useSaveOperation();
  const showToast = useToast();
  const copyCount = useNumberInput((value) =>
    Number.isInteger(value) && value >= 1 && value <= MAX_COPY_COUNT
      ? null
      : t('reels.copies.invalid', { maximum: MAX_COPY_COUNT }),
  );
  const { data: series } = useDatabaseQuery(['nameSeries', reel.name], (session) =>
    findNameSeries(session, reel.name),
  );
  const names = series ? buildSeriesNames(series, copyCount.value ?? 0) : [];
  const first = names.at(0);
  const last = names.at(-1);

  async function submitCopies(): Promise<void> {
    copyCount.markRequired();
    if (names.length === 0) return;
    const { isSaved } = await saveOperation((database) =>
      copyReel({ database, photos }, reel, names),
    );
    if (!isSaved) return;
    showToast({ message: t('reels.copies.done', { count: names.length }) });
    await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.copies')}
      hasSingleField
      onConfirm={submitCopies}
    >
      <NumberField label={t('reels.copies.count')} {...copyCount.fieldProps} isLarge autoFocus>
        {first !== undefined && last !== undefined && (
          <Text variant="strong">
            {names.length === 1 ? first : t('reels.copies.names', { first, last })}
          </Text>
        )}
      </NumberField>
      <Text color="muted">
        {t('reels.copies.hint', { length: formatLength(reel.currentLengthMm) })}
      </Text>
    </Sheet>
  );
}
