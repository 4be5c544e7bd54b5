import type { Cue } from '@sonbit/contract/video';
import { parseText, tokenizeVTTCue, VTTCue } from 'media-captions';
import { InputFileError } from '../../import/file-source';

const MAX_CUES = 10_000;
const MAX_CUE_LENGTH = 1000;

/** An optional cue number, then a line with the start, the end and any layout settings. */
const CUE_HEADER = /^(?:\d+\n)?(\d+:\d\S*?)[ \t]*-->[ \t]*(\S*).*$/gm;
/** Only known tags are markup, so that text such as "<5 mg" is kept. */
const STYLE_TAG = /<\/?(?:(?:b|i|u|c|ruby)(?:\.[\w.-]+)?|(?:v|lang|font|span)(?:[ .][^<>]*)?)>/gi;
const TIMESTAMP_TAG = /<(?:\d+:)?\d\d:\d\d\.\d{3}>/g;
/** A SubStation override such as `{\an8}`, which editors leave in SRT files. */
const OVERRIDE_TAG = /\{\\[^{}]*\}/g;

/** Gives every cue the exact header that the parser needs, after one empty line. */
function normalizeCueBlocks(text: string): string {
  // In WebVTT an empty line also starts a comment or a cue name. In SRT it can occur inside a cue.
  const keepsEmptyLines = text.trimStart().startsWith('WEBVTT');
  return text
    .split('\n')
    .filter((line) => line.trim() !== '' || (keepsEmptyLines && line === ''))
    .map((line) => line.trim())
    .join('\n')
    .replace(CUE_HEADER, '\n$1 --> $2');
}

function toPlainText(markup: string): string {
  const escapedText = markup
    .replace(STYLE_TAG, '')
    .replace(TIMESTAMP_TAG, '')
    .replace(OVERRIDE_TAG, '')
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<rt>([^<]*)<\/rt>/gi, '($1)')
    .replaceAll('\0', '')
    .replaceAll('<', '&lt;');
  // The tokenizer decodes character references.
  const [node] = tokenizeVTTCue(new VTTCue(0, 0, escapedText));
  return node?.type === 'text' ? node.data.normalize('NFC').trim() : '';
}

/** Returns the cues of WebVTT or SRT `text` with LF line ends, ordered by start. Throws an `InputFileError`. */
export async function parseSubtitles(text: string): Promise<Cue[]> {
  const normalizedText = normalizeCueBlocks(text);
  // The SRT parser reads both formats. The WebVTT parser takes text such as "position: supine" for a setting.
  const result = await parseText(normalizedText, { type: 'srt', errors: true });
  const [error] = result.errors;
  if (error)
    throw new InputFileError(`The times in "${normalizedText.split('\n')[error.line - 1]}" are not valid`);

  const cues = result.cues
    .map((cue) => ({
      startMs: Math.round(cue.startTime * 1000),
      endMs: Math.round(cue.endTime * 1000),
      text: toPlainText(cue.text),
    }))
    .filter((cue) => cue.text !== '')
    .sort((a, b) => a.startMs - b.startMs);
  if (cues.length === 0)
    throw new InputFileError('No subtitles were found. The format must be WebVTT or SRT');
  if (cues.length > MAX_CUES) throw new InputFileError(`A file may have at most ${MAX_CUES} cues`);
  const longCue = cues.find((cue) => Array.from(cue.text).length > MAX_CUE_LENGTH);
  if (longCue)
    throw new InputFileError(
      `The cue at ${longCue.startMs / 1000} s has more than ${MAX_CUE_LENGTH} characters`,
    );
  return cues;
}
