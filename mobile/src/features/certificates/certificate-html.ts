import type { Locale } from '@sonbit/contract/locale';
import { LOGO_PATHS } from '@/theme/logo-paths';
import { FIXED_COLORS, LIGHT_THEME } from '@/theme/palettes';
import type { CertificateText } from './certificate-text';

// With more characters in the name, or in the name, title and field values together, one page needs smaller type.
const FULL_SIZE_LIMITS = { nameLength: 30, totalLength: 120 };

const { ink, muted, line, primary } = LIGHT_THEME.colors;

// An A4 page is 1,052 CSS pixels high in iOS's WebView and 1,122 in Android's. Neither prints backgrounds.
const STYLE_SHEET = `
@page { size: A4; margin: 0 }
body { margin: 0; padding: 56px 56px 0; color: ${ink}; font: 18px/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
:lang(ko) { word-break: keep-all }
main { box-sizing: border-box; min-height: 960px; padding: 2em 3.5em; border: 2px solid ${primary}; border-radius: 20px;
  display: flex; flex-direction: column; justify-content: center; align-items: center; text-align: center }
svg { width: 4.5em; height: 4.5em }
p { margin: 0 }
h1 { margin: 1.5em 0; color: ${muted}; font-size: 1.2em; letter-spacing: 0.08em; text-transform: uppercase }
.name { font-size: 2.2em; font-weight: 800 }
.title { margin-top: 0.4em; color: ${primary}; font-size: 1.5em; font-weight: 700 }
dl { align-self: stretch; margin: 2.5em 0 1.5em; padding: 0.6em 0; border: solid ${line}; border-width: 1px 0 }
dl div { display: flex; justify-content: space-between; gap: 2em; padding: 0.6em 0 }
dt { flex: none; color: ${muted} }
dd { margin: 0; font-weight: 700; text-align: right }
.disclaimer { color: ${muted}; font-size: 15px }
.compact { font-size: 13px }
.compact .name { font-size: 2em }
.compact .title { font-size: 1.25em }`;

const LOGO_SVG = `<svg viewBox="0 0 96 96">
<rect width="96" height="96" rx="26" fill="${FIXED_COLORS.brand}"/>
<path d="${LOGO_PATHS.hands}" fill="none" stroke="${FIXED_COLORS.paper}" stroke-width="7" stroke-linecap="round"/>
<path d="${LOGO_PATHS.light}" fill="${FIXED_COLORS.brandAccent}"/>
</svg>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function fitsAtFullSize({ holderName, title, fields }: CertificateText): boolean {
  const totalLength = [holderName, title, ...fields.map(({ value }) => value)].join('').length;
  return holderName.length <= FULL_SIZE_LIMITS.nameLength && totalLength <= FULL_SIZE_LIMITS.totalLength;
}

/** Returns a document of one A4 page that loads nothing. `locale` selects the forms of Han characters. */
export function buildCertificateHtml(text: CertificateText, locale: Locale): string {
  const { heading, holderName, title, fields, disclaimer } = text;
  const rows = fields.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><title>${escapeHtml(heading)}</title><style>${STYLE_SHEET}</style></head>
<body class="${fitsAtFullSize(text) ? 'full-size' : 'compact'}">
<main>
${LOGO_SVG}
<h1>${escapeHtml(heading)}</h1>
<p class="name">${escapeHtml(holderName)}</p>
<p class="title">${escapeHtml(title)}</p>
<dl>${rows.join('')}</dl>
<p class="disclaimer">${escapeHtml(disclaimer)}</p>
</main>
</body>
</html>`;
}
