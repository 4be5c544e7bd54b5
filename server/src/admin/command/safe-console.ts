import { Console as NodeConsole } from 'node:console';
import { Writable } from 'node:stream';

const UNSAFE_CHARACTER = /(?![\n\t])[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/** JSON reads these escapes back as the original characters. */
function escapeUnsafeCharacters(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function createEscapingStream(printLine: (text: string) => void): Writable {
  return new Writable({
    decodeStrings: false,
    write(text: string, _encoding, callback) {
      printLine(escapeUnsafeCharacters(text.replace(/\n$/, '')));
      callback();
    },
  });
}

/** Prints to `target` with control and direction characters escaped, so that users' text cannot drive a terminal. */
export function createSafeConsole(target: Console): Console {
  return new NodeConsole(createEscapingStream(target.log), createEscapingStream(target.error));
}
