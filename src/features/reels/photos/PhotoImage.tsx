import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';

import { RADIUS, useColors } from '@/components/theme';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getPhotoUri, type Photo } from './photo-files';

interface PhotoImageProps extends Pick<ImageStyle, 'width' | 'height'> {
  photo: Photo;
  contentFit?: 'cover' | 'contain';
}

export function PhotoImage({
  photo,
  contentFit = 'cover',
  width,
  height,
}: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { photos } = useFileService();
  const uri = getPhotoUri(photos, photo);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible
      accessibilityLabel={t('reels.photo')}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      style={{ width, height, borderRadius: RADIUS, backgroundColor: colors.sunken }}
    />
  );
}
