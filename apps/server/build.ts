import { build } from 'esbuild';
import packageJson from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/revokeSessions.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Core is TypeScript source, which Node cannot import, so it is the one dependency bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@kilowage/core'),
  logLevel: 'info',
});
