import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MODULE_PATH = join(__dirname, '../../src/constants/lunarTables.ts');
const GENERATOR_PATH = join(__dirname, '../../scripts/generateLunarTables.mjs');

function generateModuleSource() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'lunar-tables-'));
  try {
    const outputPath = join(outputDirectory, 'lunarTables.ts');
    execFileSync(process.execPath, [GENERATOR_PATH, outputPath]);
    return readFileSync(outputPath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe('lunarTables.ts', () => {
  it('equals the output of the generator', () => {
    expect(readFileSync(MODULE_PATH, 'utf8')).toBe(generateModuleSource());
  });

  it('is at most 10 KB', () => {
    expect(statSync(MODULE_PATH).size).toBeLessThanOrEqual(10_000);
  });
});
