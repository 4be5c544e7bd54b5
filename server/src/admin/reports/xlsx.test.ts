import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { createXlsxStream } from './xlsx';

it('refuses more than 100,000 rows under the headings', async () => {
  const batches = Readable.from([[['heading']], Array.from({ length: 100_001 }, () => [1])]);
  await expect(createXlsxStream(batches)).rejects.toMatchObject({ code: 'report_too_large' });
});
