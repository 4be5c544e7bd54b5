import { once } from 'node:events';
import { createApiClient } from '@sonbit/server/test/api-client';
import createTemplateDatabase from '@sonbit/server/test/global-setup';
import { startTestServer } from '@sonbit/server/test/test-server';
import { loadSamples } from '../../dev/samples/load-samples';
import { createSampleSession } from '../../dev/samples/sample-context';
import { createTranslator } from '../../dev/samples/translation';
import { SCREENS } from './catalog';

// A child process of the Jest tests, which cannot load the server. It serves the samples until its parent disconnects.

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer().finally(dropTemplateDatabase);
try {
  await loadSamples(server.context);
  const translateSample = createTranslator('en');
  const screens = [];
  for (const { login, path } of SCREENS) {
    if (!login) continue;
    const credentials = await createSampleSession(server.context, login);
    const api = createApiClient(server.app, credentials.token);
    screens.push({
      login,
      credentials,
      path: typeof path === 'string' ? path : await path({ api, server, translateSample }),
    });
  }
  process.send({ url: await server.app.listen({ host: '127.0.0.1', port: 0 }), screens });
  await once(process, 'disconnect');
} finally {
  await server.stop();
}
