import * as z from 'zod';
import { getBaseSchema, isMapping } from './coerce';
import type { FileSource } from './file-source';
import { type FieldPath, getItemRows, type ImportRow } from './section';

/** A text value, with the source that resolves it as a path. */
interface TextField {
  text: string;
  files: FileSource;
}

/** Returns the values, at any depth of a parsed `row`, that `rowSchema` declares with `fieldSchema`. */
export function findTextFields(
  row: ImportRow<unknown>,
  rowSchema: z.ZodType,
  fieldSchema: z.ZodType<string>,
): TextField[] {
  const targetSchema = getBaseSchema(fieldSchema);

  function searchValue(
    wrappedSchema: z.core.$ZodType,
    value: unknown,
    path: FieldPath,
    files: FileSource,
  ): TextField[] {
    const schema = getBaseSchema(wrappedSchema);
    if (schema === targetSchema && typeof value === 'string') return [{ text: value, files }];
    if (schema instanceof z.ZodUnion)
      return schema.options.flatMap((option) => searchValue(option, value, path, files));
    if (schema instanceof z.ZodArray && Array.isArray(value))
      return getItemRows(row, path, value).flatMap((item, index) =>
        searchValue(schema.element, item.value, [...path, index], item.files),
      );
    if (!(schema instanceof z.ZodObject || schema instanceof z.ZodRecord) || !isMapping(value)) return [];
    return Object.entries(value).flatMap(([name, childValue]) => {
      const childSchema = schema instanceof z.ZodObject ? schema.shape[name] : schema.valueType;
      return childSchema ? searchValue(childSchema, childValue, [...path, name], files) : [];
    });
  }

  return searchValue(rowSchema, row.value, [], row.files);
}
