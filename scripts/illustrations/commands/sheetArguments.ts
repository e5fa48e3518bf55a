import { parseArgs } from 'node:util';

interface SheetArguments {
  outputPath: string;
  slugs: string[];
}

export function parseSheetArguments(): SheetArguments {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.output || positionals.length === 0) {
    throw new Error('Expected the arguments --output FILE slug…');
  }
  return { outputPath: values.output, slugs: positionals };
}
