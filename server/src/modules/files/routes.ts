import multipart from '@fastify/multipart';
import { idParamsSchema } from '@sonbit/contract/common';
import { filesApi, getFilePath, MAX_UPLOAD_BYTES } from '@sonbit/contract/files';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import type { ServerModule } from '../server-module';
import { authenticateDownload, getReadableFile, sendFile } from './downloads';
import { discardUpload, receiveUpload } from './uploads';
import { createSignedUrl, toFileDetails } from './urls';

export async function registerFileRoutes(
  app: FastifyInstance,
  context: AppContext,
  modules: readonly ServerModule[],
): Promise<void> {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  addRoute(app, filesApi.uploadFile, async ({ account, request }) =>
    toFileDetails(context.settings, await receiveUpload(context, account, request)),
  );
  addRoute(app, filesApi.discardUpload, ({ account, params }) =>
    discardUpload(context, account.id, params.id),
  );
  addRoute(app, filesApi.getFileDetails, async ({ account, params }) =>
    toFileDetails(context.settings, await getReadableFile(context, modules, account, params.id)),
  );
  addRoute(app, filesApi.createSignedUrl, async ({ account, params, sessionId }) => {
    const file = await getReadableFile(context, modules, account, params.id);
    return createSignedUrl(context, file.id, sessionId);
  });

  app.get<{ Params: { id: string } }>(
    getFilePath(':id'),
    // Public to the shared hook only: the handler authenticates, because a signed URL has no token.
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download a file, by bearer token or signed URL. Supports Range.',
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const account = await authenticateDownload(context, request, request.params.id);
      return sendFile(context, await getReadableFile(context, modules, account, request.params.id), reply);
    },
  );
}
