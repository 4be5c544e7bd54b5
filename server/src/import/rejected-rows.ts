import { isMapping } from './coerce';

/** How one row refers to another: by its key, organization code, staff ID or e-mail address. */
export interface RowReference {
  sectionName: string;
  name: string;
}

function serializeReference({ sectionName, name }: RowReference): string {
  return `${sectionName}/${name.trim().toLowerCase()}`;
}

/** Rows that were not imported because of a reported error. A reference to one is not a further error. */
export class RejectedRows {
  private readonly references = new Set<string>();
  private readonly sectionNames = new Set<string>();

  addRow(sectionName: string, value: unknown): void {
    const name = isMapping(value) ? (value.key ?? value.code ?? value.staffId ?? value.email) : undefined;
    if (typeof name === 'string') this.references.add(serializeReference({ sectionName, name }));
  }

  /** For a section that could not be read, and so may hold any row. */
  addSection(sectionName: string): void {
    this.sectionNames.add(sectionName);
  }

  includes(reference: RowReference): boolean {
    return this.sectionNames.has(reference.sectionName) || this.references.has(serializeReference(reference));
  }
}
