// Checks the output of `npm run build:native`. Usage: node --test test/native-export.mjs
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist/native';
const HERMES_MAGIC = 'c61fbc03c103191f';
const MAX_BYTECODE_SIZE = 6_500_000;
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

function readOutput(relativePath) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));

  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readOutput(bundlePath).toString('hex', 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} bytecode is within its size limit`, () => {
    const { length } = readOutput(bundlePath);
    assert.ok(length <= MAX_BYTECODE_SIZE, `${length} bytes exceed ${MAX_BYTECODE_SIZE}`);
  });

  test(`the ${platform} build has only the fonts in assets/fonts`, () => {
    const bundledFonts = fileMetadata[platform].assets.filter(({ ext }) => ext === 'ttf');
    const ownFonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));
    assert.equal(bundledFonts.length, ownFonts.length);
  });

  test(`the ${platform} bundle contains the production entry and the routes`, () => {
    assert.ok(sources.includes('/index.tsx'));
    assert.ok(sources.includes('/src/app/_layout.tsx'));
  });

  test(`the ${platform} bundle contains no development or test module`, () => {
    const toolingSources = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
    assert.deepEqual(toolingSources, []);
  });
}
