import { formatInstant, OUTCOME_NAMES, TEST_TYPE_NAMES } from '@airtest/domain';
import { html, raw } from 'hono/html';
import type { Held } from './look-up';
import { SCRIPT, STYLE } from './page-assets';
import { OUTCOME_TONES, standingOf } from './wording';

type Html = ReturnType<typeof html>;

function standing(held: Held | undefined): Html {
  const { tone, title, message } = standingOf(held);
  return html`<section class="banner ${tone}">
    <strong>${title}</strong>
    <p>${message}</p>
    ${held?.replacement && html`<a href="/verify/${held.replacement.reportId}">Check ${held.replacement.number}</a>`}
  </section>`;
}

function details({ standing, outcome, siteName, siteAddress, testType, issuedAt, issuer, number }: Held): Html {
  const inForce = standing === 'genuine';
  const word = OUTCOME_NAMES[outcome];
  const rows = {
    Outcome: inForce ? html`<b class="${OUTCOME_TONES[outcome]}">${word}</b>` : `${word}, as it was issued`,
    Site: `${siteName}\n${siteAddress}`,
    Test: TEST_TYPE_NAMES[testType],
    Issued: formatInstant(issuedAt),
    'Issued by': issuer,
    Number: number,
  };
  return html`<section>
    <h2>Compare these with your copy</h2>
    <dl>
      ${Object.entries(rows).map(
        ([name, value]) =>
          html`<div>
            <dt>${name}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}

/** With no certificate `asked` about, the page only checks a file. */
export function verificationPage(asked?: { held: Held | undefined }): Html {
  const held = asked?.held;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>Certificate check</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <h1>Certificate check</h1>
          ${asked && standing(held)} ${held && details(held)}
          <section>
            <h2>Check that a PDF has not been altered</h2>
            <label
              >Choose the PDF, or drop it here
              <input type="file" accept="application/pdf" data-report="${held?.reportId}"
            /></label>
            <div role="status">
              <div id="result" hidden>
                <strong></strong>
                <p></p>
              </div>
            </div>
            <small>The file stays on your device. Only its fingerprint is sent.</small>
          </section>
        </main>
        ${raw(`<script type="module">${SCRIPT}</script>`)}
      </body>
    </html>`;
}
