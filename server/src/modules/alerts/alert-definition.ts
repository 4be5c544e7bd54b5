import type { Feature } from '@sonbit/contract/access';
import type { AlertCategory } from '@sonbit/contract/alerts';
import type { LocalizedText } from '@sonbit/contract/locale';

/** The title of a kind of alert, in each language. */
export interface AlertDefinition extends LocalizedText {
  category: AlertCategory;
  /** The alert is hidden while the account cannot use this feature. */
  feature: Feature;
  /** The title of an alert that announces several items, with a `{count}` placeholder. */
  summary?: LocalizedText;
}
