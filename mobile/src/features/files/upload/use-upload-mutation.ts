import type { Endpoint } from '@sonbit/contract/endpoint';
import { type FileDetails, filesApi } from '@sonbit/contract/files';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { isPermanentFailure } from '@/lib/api/request-error';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import type { PreparedUpload } from './prepare-upload';

function sendUpload(
  session: Session,
  upload: PreparedUpload,
  onProgress: (fraction: number) => void,
): Promise<FileDetails> {
  return runWithStallTimeout(session.signal, (signal, reportActivity) =>
    session.api.call(
      filesApi.uploadFile,
      {},
      {
        data: upload.form,
        // Without this header, axios labels React Native's FormData as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        signal,
        timeout: 0,
        onUploadProgress({ progress = 0 }) {
          reportActivity();
          onProgress(progress);
        },
      },
    ),
  );
}

interface UploadMutationOptions<Values, Result> {
  /** Sends the request that attaches the upload. `fileUrl` is `undefined` when no file was picked. */
  save(values: Values, fileUrl: string | undefined): Promise<Result>;
  invalidates: Endpoint[];
  onSuccess?(result: Result): void;
}

interface UploadInput<Values> {
  values: Values;
  upload?: PreparedUpload | null;
}

export type UploadMutation<Values, Result> = UseMutationResult<Result, Error, UploadInput<Values>> & {
  /** The sent fraction while a file is being uploaded. */
  uploadProgress: number | undefined;
};

/** Uploads a form's file, then saves the form. A refused form leaves no file on the server. */
export function useUploadMutation<Values, Result>({
  save,
  invalidates,
  onSuccess,
}: UploadMutationOptions<Values, Result>): UploadMutation<Values, Result> {
  const session = useSession();
  const [progress, setProgress] = useState(0);
  // A retry after a lost response reuses the upload that already arrived.
  const [sentFiles] = useState(() => new WeakMap<PreparedUpload, FileDetails>());

  const mutation = useMutation({
    async mutationFn({ values, upload }: UploadInput<Values>) {
      if (!upload) return save(values, undefined);
      setProgress(sentFiles.has(upload) ? 1 : 0);
      const file = sentFiles.get(upload) ?? (await sendUpload(session, upload, setProgress));
      sentFiles.set(upload, file);
      try {
        return await save(values, file.url);
      } catch (error) {
        if (isPermanentFailure(error)) {
          sentFiles.delete(upload);
          await session.api
            .call(filesApi.discardUpload, { params: { id: file.id } })
            .catch(logFailure('Upload removal'));
        }
        throw error;
      }
    },
    onSuccess(result) {
      onSuccess?.(result);
      void invalidateEndpoints(session.queryClient, invalidates);
    },
  });
  return {
    ...mutation,
    uploadProgress: mutation.isPending && mutation.variables.upload ? progress : undefined,
  };
}
