import { type Href, router } from 'expo-router';

interface MaterialLinkOptions {
  /** The course whose next lesson the viewer offers. */
  courseId?: string;
  position?: number | null;
  cardId?: string | null;
}

export function getMaterialHref(id: string, { courseId, position, cardId }: MaterialLinkOptions = {}): Href {
  return {
    pathname: '/materials/[id]',
    params: { id, courseId, position: position ?? undefined, cardId: cardId ?? undefined },
  };
}

export function openMaterial(id: string, options?: MaterialLinkOptions): void {
  router.navigate(getMaterialHref(id, options));
}
