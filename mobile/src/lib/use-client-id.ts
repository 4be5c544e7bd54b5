import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the lifetime of a create form, so that a retried request creates one row. */
export function useClientId(): string {
  const [id] = useState(randomUUID);
  return id;
}
