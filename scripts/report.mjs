import { build } from 'esbuild';

// Node 20 cannot run TypeScript, so the command is bundled in memory first.
const { outputFiles } = await build({
  entryPoints: ['preview/cli/report.ts'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  write: false,
});
const code = Buffer.from(outputFiles[0].contents).toString('base64');
await import(`data:text/javascript;base64,${code}`);
