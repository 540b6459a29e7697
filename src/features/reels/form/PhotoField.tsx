import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Grid } from '@/components/layout/Grid';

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
        {photo && <Button label={t('reelForm.photo.remove')} icon={Trash} onPress={onRemove} />}
      </Grid>
      {(status === 'denied' || status === 'failed') && (
        <Notice tone="error" message={t(`reelForm.photo.${status}`)} />
      )}
    </>
  );
}
