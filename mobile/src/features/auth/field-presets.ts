import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';

/** The return key leads to another field, so the keyboard stays open. */
export const INTERMEDIATE_FIELD = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export const LOGIN_NAME_FIELD = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD = {
  ...LOGIN_NAME_FIELD,
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  placeholder: 'name@example.com',
} as const;

export const CODE_FIELD = { icon: KeyRound, inputMode: 'numeric', autoComplete: 'one-time-code' } as const;
