import { createContext } from 'react';

import { useRequiredContext } from '@/utils/required-context';

import type { FileService } from './file-service';

export const FileServiceContext = createContext<FileService | null>(null);

export function useFileService(): FileService {
  return useRequiredContext(FileServiceContext, 'FileServiceContext');
}
