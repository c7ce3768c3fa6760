import { commonFieldCodes, languages, type Language } from '@spotset/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import type { TextTree } from '../../src/i18n/define-texts';

const app = path.resolve(import.meta.dirname, '../../src');
const core = path.resolve(app, '../../../packages/core/src');

function sourcesIn(root: string) {
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => ({
      file: file.replaceAll(path.sep, '/'),
      code: readFileSync(path.join(root, file), 'utf8'),
    }));
}

function flatten(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, text]): [string, string][] =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

const stemOf = (key: string) => key.replace(/_(zero|one|other)$/, '');
const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

const sources = sourcesIn(app);
const namespaces = await Promise.all(
  sources
    .filter(({ file }) => file.endsWith('/locales/en.ts'))
    .map(async ({ file }) => {
      const folder = file.replace('/locales/en.ts', '');
      const texts = {} as Record<Language, Map<string, string>>;
      for (const language of languages) {
        const locale = await import(path.join(app, folder, 'locales', `${language}.ts`));
        texts[language] = new Map(flatten(locale[language]));
      }
      return { folder, texts };
    }),
);

describe.each(namespaces)('the texts of $folder', ({ folder, texts }) => {
  const keys = [...texts.en.keys()];

  it.each(languages)('are complete in %s, with the same placeholders', (language) => {
    /** A singular may spell its number out. */
    const outline = ([key, text]: [string, string]) => {
      const names = matches(text, /{{\s*(\w+)/g).filter(
        (name) => name !== 'count' || !/_(zero|one)$/.test(key),
      );
      return `${key}: ${text.trim() ? [...new Set(names)].sort() : 'is empty'}`;
    };
    const outlines = [...texts[language]].map(outline).sort();
    expect(outlines).toEqual([...texts.en].map(outline).sort());
    expect(outlines.filter((line) => line.endsWith('is empty'))).toEqual([]);
  });

  it('have both forms of each plural', () => {
    const plurals = keys.filter((key) => key !== stemOf(key)).map(stemOf);
    expect(
      plurals.filter((stem) => !texts.en.has(`${stem}_one`) || !texts.en.has(`${stem}_other`)),
    ).toEqual([]);
  });

  it('are all used', () => {
    const code = sources
      .filter(({ file }) => !file.includes('/locales/'))
      .filter(
        ({ file, code }) =>
          file.startsWith(`${folder}/`) || code.includes(`/${path.basename(folder)}/locales'`),
      )
      .map((source) => source.code)
      .join('\n');
    const literals = new Set(matches(code, /['"]([\w.-]+)['"]/g));
    const templates = matches(code, /`([\w.]+\$\{[^`}]+\}(?:[\w.]|\$\{[^`}]+\})*)`/g).map(
      (template) =>
        new RegExp(
          `^${template.replace(/\$\{[^}]+\}|\./g, (part) => (part === '.' ? '\\.' : '[\\w.-]+'))}$`,
        ),
    );
    const unused = keys
      .map(stemOf)
      .filter((key) => !/^(errors|fieldErrors)\./.test(key))
      .filter((key) => !literals.has(key) && !templates.some((template) => template.test(key)));
    expect(unused).toEqual([]);
  });
});

describe('error codes', () => {
  const coreCode = sourcesIn(core)
    .map(({ code }) => code)
    .join('\n');
  const appCode = sources
    .filter(({ file }) => !file.includes('/locales/'))
    .map(({ code }) => code)
    .join('\n');
  const translated = namespaces.flatMap(({ texts }) =>
    [...new Set([...texts.en.keys()].map(stemOf))].filter((key) =>
      /^(errors|fieldErrors)\./.test(key),
    ),
  );
  const codeOf = (key: string) => key.slice(key.indexOf('.') + 1);

  it('are all translated', () => {
    const codes = [
      ...commonFieldCodes,
      ...matches(coreCode, /^\s+(\w+): \[\s*[45]\d\d,\s*['"`]/gm),
      ...matches(coreCode + appCode, /\bcode: '(\w+)',\s*message:/g).filter(
        (code) => code !== 'custom',
      ),
    ];
    expect(codes).toEqual(expect.arrayContaining(['full', 'member_no_unknown', 'out_of_range']));
    expect(codes.filter((code) => !translated.map(codeOf).includes(code))).toEqual([]);
  });

  it('are each translated once', () => {
    expect(translated.filter((key, index) => translated.indexOf(key) !== index)).toEqual([]);
  });

  it('all exist, if they are translated', () => {
    const exists = (code: string) =>
      new RegExp(`\\b${code}: \\[|['.]${code}'`).test(coreCode + appCode);
    expect(translated.filter((key) => !exists(codeOf(key)))).toEqual([]);
  });
});
