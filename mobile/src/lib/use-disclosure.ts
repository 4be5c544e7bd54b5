import { useMemo, useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The open state of a sheet or an expandable section. */
export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return useMemo(() => ({ isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }), [isOpen]);
}
