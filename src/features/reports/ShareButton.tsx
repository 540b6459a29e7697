import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import type { IconName } from '@/components/display/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSheet } from '@/components/overlays/use-sheet';
import { useTranslation } from '@/utils/i18n/use-translation';

export interface ShareOption {
  title: string;
  subtitle: string;
  icon: IconName;
  onShare: () => Promise<void>;
}

interface ShareButtonProps {
  options: ShareOption[];
}

function ShareSheet({ options, onClosed }: ShareButtonProps & { onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title={t('reports.share')}>
      {options.map(({ onShare, ...option }) => (
        <ListRow key={option.title} {...option} onPress={() => sheet.close().then(onShare)} />
      ))}
    </Sheet>
  );
}

/** A title bar's Share control. It lists the files that its screen can send. */
export function ShareButton({ options }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  return (
    <IconButton
      label={t('reports.share')}
      icon="share"
      onPress={() => showSheet((onClosed) => <ShareSheet options={options} onClosed={onClosed} />)}
    />
  );
}
