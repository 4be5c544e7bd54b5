import { type LessonProgress, learningApi } from '@sonbit/contract/learning';
import type { ApiClient } from '@sonbit/server/test/api-client';
import { createPdf, readTestVideo } from '@sonbit/server/test/files';
import { buildCourse, buildExam, buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';

/**
 * Imports the course "Basics": the three cards of "Deck", the three pages of "Handbook", the video "Clip" and
 * an exam of two questions that passes at 50. Returns their ids by title.
 */
export async function importBasicsCourse(server: TestServer): Promise<Record<string, string>> {
  const content = {
    materials: [
      buildMaterial('Deck', { requiresVerified: true }),
      buildMaterial('Handbook', { type: 'document', file: 'handbook.pdf' }),
      buildMaterial('Clip', { type: 'video', file: 'clip.mp4' }),
    ],
    courses: [buildCourse('Basics', ['Deck', 'Handbook', 'Clip'], { exam: buildExam(2, { passScore: 50 }) })],
  };
  return importCatalog(server, content, {
    'handbook.pdf': await createPdf(3),
    'clip.mp4': await readTestVideo(),
  });
}

export async function getServerProgress(
  client: ApiClient,
  materialId: string,
): Promise<LessonProgress | null> {
  return (await client.call(learningApi.getMaterial, { params: { id: materialId } })).progress;
}
