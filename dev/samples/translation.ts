import { readdirSync, readFileSync } from 'node:fs';
import { parse, parseDocument, visit } from 'yaml';

export type SampleLanguage = 'en' | 'ko';

/** Maps an English sample text or file path to another language. Returns `text` if it has no translation. */
export type Translator = (text: string) => string;

const KOREAN_DIRECTORY = new URL('korean/', import.meta.url);

export function toSampleLanguage(locale: string): SampleLanguage {
  return new Intl.Locale(locale).language === 'ko' ? 'ko' : 'en';
}

function readKoreanTranslations(): [string, string][] {
  return readdirSync(KOREAN_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => readFileSync(new URL(fileName, KOREAN_DIRECTORY), 'utf8'))
    .flatMap((yaml) => Object.entries<string>(parse(yaml)));
}

export function createTranslator(language: SampleLanguage): Translator {
  const translations = new Map(language === 'ko' ? readKoreanTranslations() : []);
  return (text) => translations.get(text) ?? text;
}

/** Translates the string values of `yaml`, and keeps its mapping keys. */
export function translateYaml(yaml: string, translate: Translator): string {
  const document = parseDocument(yaml);
  visit(document, {
    Scalar(position, node) {
      if (position !== 'key' && typeof node.value === 'string') node.value = translate(node.value);
    },
  });
  return document.toString();
}
