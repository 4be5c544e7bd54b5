export interface ContactLink {
  type: 'email' | 'phone' | 'web';
  /** As the organizer wrote it. */
  text: string;
  url: string;
}

// An e-mail address, a web address, or a phone number: international, with a trunk prefix, or a service number.
const LINK_PATTERN = new RegExp(
  [
    /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/,
    /https?:\/\/[\w./?=&%#@+~:-]*[\w/]/,
    /\+\d{1,3}(?:[ .-]?\d{1,4}){2,3}/,
    /\(?\b0\d{1,3}\)?[ .-]?\d{3,4}[ .-]?\d{4}\b/,
    /\b1[568]\d{2}-\d{4}\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

function toContactLink(text: string): ContactLink {
  if (/^https?:/.test(text)) return { type: 'web', text, url: text };
  if (text.includes('@')) return { type: 'email', text, url: `mailto:${text}` };
  return { type: 'phone', text, url: `tel:${text.replace(/[^+\d]/g, '')}` };
}

/** Finds the ways to call or write in a program's free-text `contact`. */
export function findContactLinks(contact: string): ContactLink[] {
  return [...new Set(contact.match(LINK_PATTERN))].map(toContactLink);
}
