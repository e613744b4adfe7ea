import { createHash } from 'node:crypto';

export const STYLE = `
:root { color-scheme: light dark; --ground: #F2F3F6; --surface: #FFF; --line: #D5D8DF; --text: #111318; --muted: #565C68;
  --accent: #0A58CA; --accent-soft: #E3EDFC; --good: #126B36; --good-soft: #E0F3E6; --caution: #7A4B00;
  --caution-soft: #FDF0D3; --bad: #B3201A; --bad-soft: #FCE6E4 }
@media (prefers-color-scheme: dark) {
  :root { --ground: #0B0C0F; --surface: #1B1D22; --line: #383C45; --text: #F4F5F7; --muted: #A9AFBB; --accent: #7DB3FF;
    --accent-soft: #14294A; --good: #6FD897; --good-soft: #11301D; --caution: #F5C15E; --caution-soft: #38290B;
    --bad: #FF968D; --bad-soft: #411714 }
}
body { margin: 0; background: var(--ground); color: var(--text); font: 17px/24px system-ui, sans-serif; overflow-wrap: anywhere }
main { display: grid; gap: 24px; max-width: 560px; margin: auto; padding: 32px 16px }
h1, h2, p, dl, dd { margin: 0 }
h1 { font-size: 32px; line-height: 38px; letter-spacing: -0.5px }
h2, small { display: block; padding: 8px 16px; color: var(--muted); font-size: 14px; line-height: 19px }
a { display: inline-block; padding: 12px 0; color: var(--accent); font-weight: 600 }
.good { --ink: var(--good); --soft: var(--good-soft) }
.caution { --ink: var(--caution); --soft: var(--caution-soft) }
.bad { --ink: var(--bad); --soft: var(--bad-soft) }
.banner { display: grid; gap: 4px; padding: 20px; border-radius: 14px; background: var(--soft, var(--surface)) }
.banner strong { color: var(--ink, var(--text)); font-size: 22px; line-height: 28px }
.banner[hidden] { display: none }
dl { padding-left: 16px; border-radius: 14px; background: var(--surface) }
dl div { display: grid; grid-template-columns: 5.5em 1fr; gap: 8px; padding: 14px 16px 14px 0 }
dl div + div { border-top: 1px solid var(--line) }
dt { color: var(--muted) }
dd { white-space: pre-line }
dd b { color: var(--ink); font-size: 22px }
label { position: relative; display: block; margin-bottom: 12px; padding: 32px 16px; border: 2px dashed var(--muted);
  border-radius: 14px; background: var(--surface); color: var(--accent); font-weight: 600; text-align: center }
label:hover, label:focus-within { border-color: var(--accent); background: var(--accent-soft) }
input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer }`;

/** The file is hashed where it is. Only the hash is sent, since a certificate can hold people's names. */
export const SCRIPT = `
const input = document.querySelector('input');
const result = document.querySelector('#result');
let latest;
function show({ tone, title, message }) {
  result.className = 'banner ' + tone;
  result.children[0].textContent = title;
  result.children[1].textContent = message;
  result.hidden = false;
  result.scrollIntoView({ block: 'nearest' });
}
async function answerFor(file) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  const sha256 = [...digest].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  const reply = await fetch('/api/verify/' + sha256 + '?' + new URLSearchParams({ ...input.dataset }));
  if (!reply.ok) throw new Error();
  return reply.json();
}
async function check(file) {
  if (!file) return;
  latest = file;
  show({ tone: 'plain', title: 'Checking…', message: file.name });
  const message = isSecureContext ? 'Check your connection and try again.' : 'Open this page at its https:// address.';
  const answer = await answerFor(file).catch(() => ({ tone: 'caution', title: 'The file was not checked', message }));
  if (latest === file) show(answer);
  input.value = '';
}
input.addEventListener('change', () => check(input.files[0]));
addEventListener('dragover', (event) => event.preventDefault());
addEventListener('drop', (event) => {
  event.preventDefault();
  check(event.dataTransfer.files[0]);
});`;

const allow = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const POLICY = [
  "default-src 'none'",
  `script-src ${allow(SCRIPT)}`,
  `style-src ${allow(STYLE)}`,
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
