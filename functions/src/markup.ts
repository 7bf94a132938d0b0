import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { type Html, html, type HtmlValue } from '@/lib/html';

// Emails and the invite page share these parts. The light styles are inline because some mail
// clients drop style sheets; the style sheet only adds the dark scheme.
const light = LIGHT_THEME.colors;
const dark = DARK_THEME.colors;

const FONT_STACK =
  'Inter,-apple-system,BlinkMacSystemFont,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

const STYLES = {
  page: `margin:0;padding:40px 16px;background:${light.canvas};font-family:${FONT_STACK}`,
  column:
    'width:100%;max-width:460px;margin:0 auto;table-layout:fixed;text-align:center;text-wrap:balance',
  wordmark: `padding-bottom:24px;font-size:26px;font-weight:700;letter-spacing:-0.5px;color:${light.primary}`,
  card: `padding:32px 24px;border:1px solid ${light.divider};border-radius:24px;background:${light.surface};overflow-wrap:break-word`,
  heading: `margin:0;font-size:26px;line-height:32px;font-weight:700;letter-spacing:-0.4px;color:${light.text}`,
  paragraph: `margin:10px 0;font-size:16px;line-height:24px;color:${light.textSecondary}`,
  caption: `margin:12px 0 0;font-size:13px;line-height:19px;color:${light.textSecondary}`,
  button: `display:block;margin:24px 0 16px;padding:16px;border-radius:16px;background:${light.primary};color:${light.onPrimary};font-size:16px;font-weight:600;text-decoration:none`,
  link: `color:${light.primary};font-weight:600`,
  highlight: `margin:16px 0;padding:16px 12px;border-radius:16px;background:${light.primaryContainer};color:${light.primary};-webkit-user-select:all;user-select:all`,
  code: 'font-size:36px;font-weight:700;letter-spacing:8px;text-indent:8px',
  url: 'font-size:13px;line-height:19px;word-break:break-all',
  footer: 'padding:12px 12px 0;overflow-wrap:break-word',
};

const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  .page { background: ${dark.canvas} !important }
  .card { background: ${dark.surface} !important; border-color: ${dark.divider} !important }
  .heading { color: ${dark.text} !important }
  .secondary { color: ${dark.textSecondary} !important }
  .accent { color: ${dark.primary} !important }
  .highlight { background: ${dark.primaryContainer} !important }
  .button { background: ${dark.primary} !important; color: ${dark.onPrimary} !important }
}`;

export function renderHeading(text: string): Html {
  return html`<h1 class="heading" style="${STYLES.heading}">${text}</h1>`;
}

export function renderParagraph(content: HtmlValue): Html {
  return html`<p class="secondary" style="${STYLES.paragraph}">${content}</p>`;
}

export function renderCaption(content: HtmlValue): Html {
  return html`<p class="secondary" style="${STYLES.caption}">${content}</p>`;
}

export function renderButton(label: string, url: string): Html {
  return html`<a class="button" style="${STYLES.button}" href="${url}">${label}</a>`;
}

export function renderLink(label: string, url: string): Html {
  return html`<a class="accent" style="${STYLES.link}" href="${url}">${label}</a>`;
}

/** Renders `text` in a box whose whole content one tap selects. */
export function renderCopyableText(text: string, variant: 'code' | 'url'): Html {
  const style = `${STYLES.highlight};${STYLES[variant]}`;
  return html`<p class="highlight accent" style="${style}">${text}</p>`;
}

export function renderDocument(title: string, content: HtmlValue, footer: HtmlValue): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        <style>
          ${DARK_STYLE_SHEET}
        </style>
      </head>
      <body class="page" style="${STYLES.page}">
        <table role="presentation" align="center" cellspacing="0" style="${STYLES.column}">
          <tr>
            <td class="accent" style="${STYLES.wordmark}">Sitwell</td>
          </tr>
          <tr>
            <td class="card" style="${STYLES.card}">${content}</td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
