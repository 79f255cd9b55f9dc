import type { Locale } from '@semt/domain';

import type { Mail } from '../adapters/mailer';
import { html, type Html } from '../html';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../theme';

/** All values are plain text. The parts appear in this order. */
export interface MailContent {
  locale: Locale;
  subject: string;
  heading: string;
  paragraphs: string[];
  details?: { label: string; value: string }[];
  button?: { label: string; url: string };
  code?: { label: string; value: string };
  footer: string;
}

// Mail clients drop style sheets, so each element has inline styles.
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${LIGHT_COLORS.card}`,
  frame: `max-width:520px;font:16px/1.5 ${FONT_FAMILY};color:${LIGHT_COLORS.text}`,
  header: `padding:20px 24px;border-radius:16px 16px 0 0;background:${DARK_COLORS.background};color:${DARK_COLORS.accentText};font-size:28px;font-weight:700`,
  content: `padding:24px;border-radius:0 0 16px 16px;background:${LIGHT_COLORS.background};word-break:break-word`,
  heading: 'margin:0 0 12px;font-size:22px;line-height:1.3',
  label: `margin:16px 0 2px;font-size:14px;color:${LIGHT_COLORS.mutedText}`,
  value: 'margin:0;font-weight:500;white-space:pre-line',
  button: `display:block;margin:24px 0;padding:14px;border-radius:999px;background:${LIGHT_COLORS.accent};color:${LIGHT_COLORS.onAccent};font-weight:700;text-align:center;text-decoration:none`,
  code: `margin:8px 0 0;padding:16px 0;border-radius:16px;background:${LIGHT_COLORS.card};font:700 28px Menlo,Consolas,monospace;letter-spacing:4px;text-align:center`,
  footer: `padding:16px 24px;font-size:13px;color:${LIGHT_COLORS.mutedText}`,
};

function renderField({ label, value }: { label: string; value: string }, valueStyle: string): Html {
  return html`<p style="${STYLES.label}">${label}</p>
    <p style="${valueStyle}">${value}</p>`;
}

function renderHtml({ locale, subject, heading, paragraphs, details, button, code, footer }: MailContent): Html {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" align="center" width="100%" cellspacing="0" style="${STYLES.frame}">
          <tr>
            <td style="${STYLES.header}">Semt</td>
          </tr>
          <tr>
            <td style="${STYLES.content}">
              <h1 style="${STYLES.heading}">${heading}</h1>
              ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
              ${details?.map((detail) => renderField(detail, STYLES.value))}
              ${button && html`<a href="${button.url}" style="${STYLES.button}">${button.label}</a>`}
              ${code && renderField(code, STYLES.code)}
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`;
}

function renderText({ heading, paragraphs, details, button, code, footer }: MailContent): string {
  const blocks = [
    heading,
    ...paragraphs,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    button && `${button.label}:\n${button.url}`,
    code && `${code.label}:\n${code.value}`,
    footer,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/** Lays `content` out as both HTML and plain text. */
export function composeMail(to: string, content: MailContent): Mail {
  return { to, subject: content.subject, text: renderText(content), html: renderHtml(content).markup };
}
