// Each parser returns `undefined` for text that it cannot read in exactly one way.

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const COMMA_GROUPED_INTEGER = /^\d{1,3}(,\d{3})+$/;
const DOT_GROUPED_INTEGER = /^\d{1,3}\.\d{3}$/;

const TRUE_TEXT = /^(true|yes|y|on|enabled|1|○|예|네|はい|是)$/i;
const FALSE_TEXT = /^(false|no|n|off|disabled|0|×|아니[요오]|いいえ|否)$/i;

/** The form in which field names and enum values are compared: `Staff ID` and `staff_id` equal `staffId`. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
}

export function findName(names: readonly string[], text: string): string | undefined {
  if (names.includes(text)) return text;
  const normalizedText = normalizeName(text);
  return names.find((name) => normalizeName(name) === normalizedText);
}

export function parseDecimal(text: string): number | undefined {
  return DECIMAL_NUMBER.test(text) ? Number(text) : undefined;
}

export function parseInteger(text: string): number | undefined {
  // "180.000" is 180 in some countries and 180000 in others.
  if (DOT_GROUPED_INTEGER.test(text)) return undefined;
  return parseDecimal(COMMA_GROUPED_INTEGER.test(text) ? text.replaceAll(',', '') : text);
}

export function parseBoolean(text: string): boolean | undefined {
  if (TRUE_TEXT.test(text)) return true;
  return FALSE_TEXT.test(text) ? false : undefined;
}
