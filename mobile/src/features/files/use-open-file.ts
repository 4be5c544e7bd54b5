import { type FileDetails, filesApi } from '@sonbit/contract/files';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { getQueryKey } from '@/lib/api/query-keys';

/** Returns a function that opens a file in the app's viewer, under `title` or else the file's name. */
export function useOpenFile(): (file: FileDetails, title?: string) => void {
  const queryClient = useQueryClient();
  return (file, title) => {
    // Seeding the details saves a round trip, and lets a saved file open offline.
    queryClient.setQueryData(getQueryKey(filesApi.getFileDetails, { params: { id: file.id } }), file);
    router.navigate({ pathname: '/files/[id]', params: { id: file.id, title } });
  };
}
