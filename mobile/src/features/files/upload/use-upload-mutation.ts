import type { Endpoint } from '@sonbit/contract/endpoint';
import { type FileDetails, filesApi } from '@sonbit/contract/files';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { isPermanentFailure } from '@/lib/api/request-error';
import { runWithStallTimeout } from '@/lib/api/stall-timeout';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import type { FileChange, PreparedUpload } from './prepare-upload';

function sendUpload(
  session: Session,
  upload: PreparedUpload,
  cancelSignal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<FileDetails> {
  return runWithStallTimeout(cancelSignal, (signal, reportActivity) =>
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

async function discardUpload(session: Session, { id }: FileDetails): Promise<void> {
  await session.api.call(filesApi.discardUpload, { params: { id } }).catch(logFailure('Upload removal'));
}

interface UploadMutationOptions<Values, Result> {
  /** Sends the form. `fileUrl` is the upload's URL, null to delete the saved file, or `undefined` to keep it. */
  save(values: Values, fileUrl: string | null | undefined): Promise<Result>;
  invalidates: Endpoint[];
  onSuccess?(result: Result): void;
}

/** The props of a form's file field. */
export interface FileControl {
  change: FileChange;
  /** The sent fraction while a file is being uploaded. */
  uploadProgress: number | undefined;
  onChange(change: FileChange): void;
}

export type UploadMutation<Values, Result> = UseMutationResult<Result, Error, Values> & {
  fileControl: FileControl;
  hasFileChange: boolean;
  /** Stops the upload, and so the save that follows it. Returns false if no upload is running. */
  tryCancel(): boolean;
};

/** Holds a form's file, uploads it, then saves the form. A refused form leaves no file on the server. */
export function useUploadMutation<Values, Result>({
  save,
  invalidates,
  onSuccess,
}: UploadMutationOptions<Values, Result>): UploadMutation<Values, Result> {
  const session = useSession();
  const [change, setChange] = useState<FileChange>();
  const [progress, setProgress] = useState(0);
  // A retry after a lost response reuses the upload that already arrived.
  const [sentFiles] = useState(() => new WeakMap<PreparedUpload, FileDetails>());
  const runningUpload = useRef<AbortController>(undefined);
  useEffect(() => () => runningUpload.current?.abort(), []);

  async function uploadFile(upload: PreparedUpload): Promise<FileDetails> {
    const abortController = new AbortController();
    runningUpload.current = abortController;
    setProgress(0);
    try {
      return await sendUpload(session, upload, abortController.signal, setProgress);
    } finally {
      runningUpload.current = undefined;
    }
  }

  const mutation = useMutation({
    async mutationFn(values: Values) {
      if (!change) return save(values, change);
      const file = sentFiles.get(change) ?? (await uploadFile(change));
      sentFiles.set(change, file);
      try {
        return await save(values, file.url);
      } catch (error) {
        if (isPermanentFailure(error)) {
          sentFiles.delete(change);
          await discardUpload(session, file);
        }
        throw error;
      }
    },
    onSuccess(result) {
      onSuccess?.(result);
      void invalidateEndpoints(session.queryClient, invalidates);
    },
  });

  function changeFile(newChange: FileChange): void {
    setChange(newChange);
    // The last error may be about the file that was just replaced.
    mutation.reset();
  }

  function tryCancel(): boolean {
    if (!runningUpload.current) return false;
    runningUpload.current.abort();
    mutation.reset();
    return true;
  }

  const uploadProgress = mutation.isPending && change ? progress : undefined;
  return {
    ...mutation,
    fileControl: { change, uploadProgress, onChange: changeFile },
    hasFileChange: change !== undefined,
    tryCancel,
  };
}
