import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { useDatabase } from '@/utils/database/DatabaseProvider';

import type { Photo } from '../photos/photo-files';
import { PhotoImage } from '../photos/PhotoImage';
import { choosePhoto, type PickResult, takePhoto } from '../photos/pick-photo';
import { type ReelFormDraft, suspendedReelForm } from './form-draft';

const PREVIEW_HEIGHT = 180;

interface PhotoFieldProps {
  draft: ReelFormDraft;
  onChange: (photo: Photo | null) => void;
}

export function PhotoField({ draft, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const [status, setStatus] = useState<PickResult['status'] | 'picking' | 'failed' | null>(null);
  const { photo } = draft.details;

  async function pickPhoto(launchPicker: () => Promise<PickResult>): Promise<void> {
    setStatus('picking');
    try {
      await database.write((transaction) => suspendedReelForm.write(transaction, draft));
      const result = await launchPicker().finally(() => database.write(suspendedReelForm.clear));
      if (result.status === 'picked') onChange({ uri: result.uri });
      setStatus(result.status);
    } catch (error) {
      console.warn('Picking a photo failed', error);
      setStatus('failed');
    }
  }

  return (
    <>
      {photo && <PhotoImage photo={photo} width="100%" height={PREVIEW_HEIGHT} />}
      <Grid maxColumnCount={2}>
        <Button
          label={t('reelForm.photo.take')}
          icon={Camera}
          isDisabled={status === 'picking'}
          onPress={() => pickPhoto(takePhoto)}
        />
        <Button
          label={t('reelForm.photo.choose')}
          icon={ImageIcon}
          isDisabled={status === 'picking'}
          onPress={() => pickPhoto(choosePhoto)}
        />
        {photo && (
          <Button label={t('reelForm.photo.remove')} icon={Trash} onPress={() => onChange(null)} />
        )}
      </Grid>
      {(status === 'denied' || status === 'failed') && (
        <Notice tone="error" message={t(`reelForm.photo.${status}`)} />
      )}
    </>
  );
}
