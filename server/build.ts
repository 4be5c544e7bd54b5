import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/admin/main.ts',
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
});
