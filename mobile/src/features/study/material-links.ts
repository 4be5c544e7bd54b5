import type { Locale } from '@sonbit/contract/locale';
import { type Href, router } from 'expo-router';

interface MaterialLinkOptions {
  /** The course whose next lesson the viewer offers. */
  courseId?: string;
  position?: number | null;
  cardId?: string | null;
  /** The text that a document opens with in Find. */
  find?: string;
  /** The subtitles that a video opens with. */
  language?: Locale;
}

export function getMaterialHref(id: string, { position, cardId, ...params }: MaterialLinkOptions = {}): Href {
  return {
    pathname: '/materials/[id]',
    params: { ...params, id, position: position ?? undefined, cardId: cardId ?? undefined },
  };
}

export function openMaterial(id: string, options?: MaterialLinkOptions): void {
  router.navigate(getMaterialHref(id, options));
}
