import { normalizeName } from '../text-values';
import type { Field } from './fields';
import type { SheetOptions } from './sheet-options';
import { type Cell, getCellText, type HeaderPattern } from './table';

export interface Column {
  heading: string;
  /** What the heading can mean: none if the import does not use the column, and several if it is ambiguous. */
  fields: Field[];
}

export function needsColumn({ name, isRequired }: Field, { columns, defaults }: SheetOptions): boolean {
  return Boolean(columns[name]) || (isRequired && !(name in defaults));
}

export function buildHeaderPattern(fields: Field[], options: SheetOptions): HeaderPattern {
  return fields
    .filter((field) => needsColumn(field, options))
    .map(({ name, usualHeadings }) => {
      const mappedHeading = options.columns[name];
      return mappedHeading ? [normalizeName(mappedHeading)] : [normalizeName(name), ...usualHeadings];
    });
}

/** A heading in `options.columns` comes first, then a field's own name, then its usual headings. */
export function matchColumns(headerCells: Cell[], fields: Field[], options: SheetOptions): Column[] {
  const headings = headerCells.map(getCellText);
  const headingNames = new Set(headings.map(normalizeName));
  const unmappedFields = fields.filter(({ name }) => options.columns[name] === undefined);
  const unnamedFields = unmappedFields.filter(({ name }) => !headingNames.has(normalizeName(name)));

  function findFields(headingName: string): Field[] {
    const mappedField = fields.find(({ name }) => {
      const mappedHeading = options.columns[name];
      return mappedHeading && normalizeName(mappedHeading) === headingName;
    });
    const exactField = mappedField ?? unmappedFields.find(({ name }) => normalizeName(name) === headingName);
    if (exactField) return [exactField];
    const candidates = unnamedFields.filter(({ usualHeadings }) => usualHeadings.includes(headingName));
    // A default says that the file has no column for that field.
    return candidates.length > 1 ? candidates.filter(({ name }) => !(name in options.defaults)) : candidates;
  }

  return headings.map((heading) => ({ heading, fields: heading ? findFields(normalizeName(heading)) : [] }));
}

/** The YAML that maps `field` to `heading`. */
function formatMapping({ name }: Field, heading: string): string {
  return `columns: { ${name}: ${/^[\p{L}\p{N} ]+$/u.test(heading) ? heading : JSON.stringify(heading)} }`;
}

function findColumnError({ heading, fields }: Column, { file }: SheetOptions): string | undefined {
  if (fields.length < 2) return undefined;
  const choices = fields.map((field) => `{ file: ${file}, ${formatMapping(field, heading)} }`);
  return `The heading "${heading}" could mean ${fields.map(({ name }) => name).join(' or ')}. Write ${choices.join(' or ')}`;
}

function findFieldError(field: Field, columns: Column[], options: SheetOptions): string | undefined {
  const { name } = field;
  const headings = columns.filter(({ fields }) => fields.includes(field)).map(({ heading }) => heading);
  const [firstHeading] = headings;
  if (firstHeading && headings.length > 1)
    return `The header has the column "${name}" ${headings.length} times: ${headings.join(', ')}. Rename the others, or choose one as in { file: ${options.file}, ${formatMapping(field, firstHeading)} }`;
  if (firstHeading || !needsColumn(field, options)) return undefined;
  const mappedHeading = options.columns[name];
  if (mappedHeading) return `The header has no column "${mappedHeading}" for columns.${name}`;
  return `The header has no column "${name}". Name it as in { file: ${options.file}, ${formatMapping(field, 'HEADING')} }, or give every row one value with defaults: { ${name}: VALUE }`;
}

export function listHeaderErrors(columns: Column[], fields: Field[], options: SheetOptions): string[] {
  const columnErrors = columns.flatMap((column) => findColumnError(column, options) ?? []);
  if (columnErrors.length > 0) return columnErrors;
  return fields.flatMap((field) => findFieldError(field, columns, options) ?? []);
}
