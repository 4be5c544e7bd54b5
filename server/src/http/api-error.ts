import { formatMessage, type Locale, type LocalizedText, type MessageValues } from '@sonbit/contract/locale';

interface ErrorDefinition extends LocalizedText {
  status: number;
}

/** An expected failure, sent to the client as `{ reason, code }`. `message` is the English reason. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: string,
    private readonly definition: ErrorDefinition,
    private readonly values?: MessageValues,
  ) {
    super(formatMessage(definition, 'en', values));
    this.status = definition.status;
  }

  getReason(locale: Locale): string {
    return formatMessage(this.definition, locale, this.values);
  }
}

interface ErrorCatalog<Code> {
  create(code: Code, values?: MessageValues): ApiError;
}

export function defineErrors<Code extends string>(
  definitions: Record<Code, ErrorDefinition>,
): ErrorCatalog<Code> {
  return { create: (code, values) => new ApiError(code, definitions[code], values) };
}
