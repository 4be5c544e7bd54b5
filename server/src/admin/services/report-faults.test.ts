import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAdministrator } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { leaveReport } from '../reports/leave';

const server = setUpTestServer();

describe('when the database fails after the first batch', () => {
  beforeEach(() => {
    const listRowsSpy = vi
      .spyOn(leaveReport, 'listRows')
      .mockResolvedValueOnce({ items: [], nextCursor: 'next' })
      .mockRejectedValueOnce(new Error('Connection terminated unexpectedly'));
    return () => listRowsSpy.mockRestore();
  });

  it('the command keeps the earlier file, and leaves no other', async () => {
    const path = join(server.directory, 'leave.csv');
    await writeFile(path, 'earlier');
    const { stderr } = await runAdmin(server, ['report', 'leave', '--output', path]);
    expect(stderr).toContain('The database is unavailable');
    expect([await readdir(server.directory), await readFile(path, 'utf8')]).toEqual([
      ['leave.csv'],
      'earlier',
    ]);
  });

  it('a download does not end as if it were complete', async () => {
    const { headers } = await createAdministrator(server);
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const download = fetch(`${url}/admin/reports/leave?format=csv`, { headers });
    await expect(download.then((response) => response.text())).rejects.toThrow();
  });
});
