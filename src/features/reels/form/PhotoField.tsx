import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Photo } from '../photos/photo-files';
import { PhotoImage } from '../photos/PhotoImage';
import { choosePhoto, takePhoto } from '../photos/pick-photo';
import type { PhotoPicker } from './use-photo-picker';

const PREVIEW_HEIGHT = 180;

interface PhotoFieldProps {
  photo: Photo | null;
  picker: PhotoPicker;
  onRemove: () => void;
}

export function PhotoField({ photo, picker, onRemove }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { status, pickPhoto } = picker;

  return (
    <>
      {photo && <PhotoImage photo={photo} width="100%" height={PREVIEW_HEIGHT} />}
      <Grid maxColumnCount={2}>
        <Button
          label={t('reelForm.photo.take')}
          icon="camera"
          isDisabled={status === 'picking'}
          onPress={() => pickPhoto(takePhoto)}
        />
        <Button
          label={t('reelForm.photo.choose')}
          icon="image"
          isDisabled={status === 'picking'}
          onPress={() => pickPhoto(choosePhoto)}
        />
        {photo && <Button label={t('reelForm.photo.remove')} icon="trash" onPress={onRemove} />}
      </Grid>
      {(status === 'denied' || status === 'failed') && (
        <Notice tone="error" message={t(`reelForm.photo.${status}`)} />
      )}
    </>
  );
}
