import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './text';

// `aria-live` does nothing on a native `Text`, and nothing at all on iOS.

/** Announces `message` to screen readers when it first shows, and each time that it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like `useAnnouncement`, but skips the first `message`. */
export function useChangeAnnouncement(message: string): void {
  const announcedMessage = useRef(message);
  useEffect(() => {
    if (message !== announcedMessage.current) AccessibilityInfo.announceForAccessibility(message);
    announcedMessage.current = message;
  }, [message]);
}

/** Text whose changes are announced, such as a page counter. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  useChangeAnnouncement(props.children);
  return <Text {...props} />;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
