@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('fonts/regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('fonts/bold.ttf');
  font-weight: 700;
  font-display: swap;
}
:root {
  --background: #f5f7fa;
  --surface: #ffffff;
  --surface-muted: #ebeff5;
  --border: #dde3ec;
  --foreground: #14233c;
  --foreground-muted: #586780;
  --accent: #0b5fb0;
  --on-accent: #ffffff;
  --accent-subtle: #e6f0fa;
  --success: #0a7350;
  --success-subtle: #e2f5ec;
  --warning: #9a4e00;
  --warning-subtle: #fff1dd;
  --danger: #be1e3a;
  --danger-subtle: #fde9ec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d131d;
    --surface: #182130;
    --surface-muted: #232e41;
    --border: #2c394f;
    --foreground: #eef2f8;
    --foreground-muted: #9dabc0;
    --accent: #6db4f5;
    --on-accent: #07182e;
    --accent-subtle: #14304f;
    --success: #5fd6a6;
    --success-subtle: #123529;
    --warning: #f7b765;
    --warning-subtle: #3b2a12;
    --danger: #ff8c9e;
    --danger-subtle: #401a23;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 1rem 1rem 2rem;
  background: var(--background);
  color: var(--foreground);
  font: 0.875rem/1.25rem 'Plus Jakarta Sans', system-ui, sans-serif;
  word-spacing: 0.08em;
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
}
main {
  display: grid;
  gap: 0.75rem;
}
h1 {
  margin: 1.25rem 0 0.25rem;
  font-size: 1.875rem;
  line-height: 2.375rem;
  letter-spacing: -0.02em;
}
h2,
h3 {
  font-size: 1rem;
  line-height: 1.375rem;
}
h2 + p {
  margin-top: 0.25rem;
}
svg {
  flex: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.sprite {
  position: absolute;
  width: 0;
  height: 0;
}
.knockout {
  fill: none;
  stroke: var(--surface);
  stroke-width: 1.8;
}
header,
.card-heading,
dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.logo {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-size: 1.25rem;
  font-weight: 700;
}
.logo svg {
  width: 2rem;
  height: 2rem;
  color: var(--accent);
}
nav {
  display: flex;
  padding: 0.125rem;
  border-radius: 1rem;
  background: var(--surface-muted);
}
a {
  display: grid;
  place-items: center;
  font-weight: 700;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
nav a {
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 0.875rem;
  color: var(--foreground-muted);
}
nav a[aria-current] {
  background: var(--surface);
  color: var(--foreground);
}
.button {
  min-height: 3.5rem;
  margin-top: 1rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1rem;
}
.card {
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--surface);
}
.muted {
  color: var(--foreground-muted);
}
.caption {
  font-size: 0.75rem;
  line-height: 1.125rem;
}
.neutral {
  --tone: var(--foreground-muted);
  --tone-subtle: var(--surface-muted);
}
.accent {
  --tone: var(--accent);
  --tone-subtle: var(--accent-subtle);
}
.success {
  --tone: var(--success);
  --tone-subtle: var(--success-subtle);
}
.warning {
  --tone: var(--warning);
  --tone-subtle: var(--warning-subtle);
}
.danger {
  --tone: var(--danger);
  --tone-subtle: var(--danger-subtle);
}
.verdict {
  display: flex;
  align-items: center;
  gap: 1rem;
  background: var(--tone-subtle);
}
.verdict svg {
  width: 3rem;
  height: 3rem;
  color: var(--tone);
}
.verdict h2 {
  color: var(--tone);
  font-size: 1.375rem;
  line-height: 1.75rem;
}
li {
  display: flex;
  gap: 0.75rem;
  margin-top: 1rem;
  padding-top: 1rem;
  border-top: 1px solid var(--border);
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--recipient, var(--surface-muted));
  color: var(--foreground-muted);
  font-weight: 700;
}
.avatar[class*='color-'] {
  color: #ffffff;
}
.color-0 {
  --recipient: #0b5fb0;
}
.color-1 {
  --recipient: #7a42c8;
}
.color-2 {
  --recipient: #0b7a80;
}
.color-3 {
  --recipient: #b4530a;
}
.color-4 {
  --recipient: #b82c74;
}
.color-5 {
  --recipient: #4e7410;
}
.state {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  margin: 0.125rem 0;
  color: var(--tone);
  font-weight: 700;
}
.state svg {
  width: 1rem;
  height: 1rem;
}
dl {
  display: grid;
  gap: 0.75rem;
}
dd {
  font-weight: 700;
  text-align: end;
}
footer {
  margin-top: 0.5rem;
  text-align: center;
}
