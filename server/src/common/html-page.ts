import escapeHtml from 'escape-html';

export interface HtmlPage {
  eyebrow?: string;
  title: string;
  paragraphs: string[];
  /** A button that opens `path` in the app. */
  appLink?: { label: string; path: string };
}

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #F4F4FB;
    font: 16px/1.5 Inter, system-ui, sans-serif;
    background: radial-gradient(80% 50% at 100% 0, #FF6B3D66, #0000), linear-gradient(#4A1420, #0B0B12 60%); }
  main { box-sizing: border-box; width: min(100%, 420px); padding: 24px; overflow-wrap: anywhere; }
  header { margin-bottom: 64px; font: italic 800 28px 'Barlow Condensed', system-ui, sans-serif; }
  h1 { margin: 4px 0 12px; font: 700 38px/1.1 'Barlow Condensed', system-ui, sans-serif; }
  p { margin: 8px 0; color: #A0A0B8; }
  .eyebrow { color: #FF8F45; font-weight: 600; }
  a { display: block; margin-top: 28px; padding: 14px; border-radius: 14px; color: #0B0B12; font-weight: 700;
    text-align: center; text-decoration: none; background: linear-gradient(135deg, #FF8F45, #FF5436); }`;

const MARK = `<svg width="30" height="22" viewBox="0 0 30 22" aria-hidden="true">
  <path d="M2 13h6l-2 9H0z" fill="#A0A0B8"/><path d="M12.5 7h6L15 22H9z" fill="#F4F4FB"/>
  <path d="M23 0h6l-5 22h-6z" fill="#FF6B3D"/></svg>`;

/** Renders the page behind a shared or emailed link. Every value is escaped here. */
export function renderHtmlPage({ eyebrow, title, paragraphs, appLink }: HtmlPage): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(paragraphs[0] ?? '')}">
<title>${escapeHtml(title)} · Outdo</title>
<style>${STYLE}</style>
</head>
<body><main>
<header>${MARK} OUTDO</header>
${eyebrow ? `<p class="eyebrow">${escapeHtml(eyebrow)}</p>` : ''}
<h1>${escapeHtml(title)}</h1>
${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}
${appLink ? `<a href="${escapeHtml(`outdo:/${appLink.path}`)}">${escapeHtml(appLink.label)}</a>` : ''}
</main></body>
</html>`;
}
