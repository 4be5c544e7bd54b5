import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/admin/main.ts',
    'image-worker': 'src/modules/files/image-worker.ts',
    'parser-worker': 'src/import/parser-worker.ts',
    'pdf-worker': 'src/modules/files/pdf-worker.ts',
    'xlsx-worker': 'src/admin/reports/xlsx-worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled; other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@sonbit/contract'),
  logLevel: 'warning',
  write: false,
});

// Each file is replaced atomically, because a running server or test can start a worker from it at any time.
for (const { path, contents } of outputFiles) {
  const temporaryPath = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, path);
}
