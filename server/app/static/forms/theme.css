@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 100 900;
  src: url(inter-latin-ext.woff2) format('woff2');
  unicode-range: U+100-2FF, U+1E00-1EFF;
}

@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 100 900;
  src: url(inter-latin.woff2) format('woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122;
}

/* The palettes of src/theme/tokens.js. */
:root {
  --background: #f4f8fa;
  --surface: #ffffff;
  --border: #dbe4eb;
  --text: #0a1620;
  --text-secondary: #526274;
  --accent: #17cbe8;
  --on-accent: #03141e;
  --accent-text: #056d82;
  --accent-surface: #d9f5fa;
  --accent-glow: rgba(23, 203, 232, 0.3);
  --danger: #be2235;
  --danger-surface: #fde8eb;
  --warning: #855400;
  --warning-surface: #fff3d9;
  --success: #15702f;
  --success-surface: #e1f6e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #020406;
    --surface: #12161d;
    --border: #232a34;
    --text: #f8fafc;
    --text-secondary: #9ba9bb;
    --accent-text: #17cbe8;
    --accent-surface: #0c2a34;
    --accent-glow: rgba(23, 203, 232, 0.25);
    --danger: #ff6b7a;
    --danger-surface: #2e1218;
    --warning: #f5b84a;
    --warning-surface: #2a2110;
    --success: #4dce63;
    --success-surface: #0d2318;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 18px;
}
main {
  margin: 0 auto;
  max-width: 30rem;
  padding: 32px 20px 48px;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
strong {
  font-weight: 600;
}

.business {
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.07em;
  margin-bottom: 6px;
  text-transform: uppercase;
}

.description {
  color: var(--text-secondary);
  margin-top: 8px;
  white-space: pre-line;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.centered {
  text-align: center;
}
.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 18px;
  padding: 16px;
}

.icon {
  fill: none;
  flex: none;
  height: 18px;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  width: 18px;
}

.outcome {
  align-items: center;
  display: flex;
  flex-direction: column;
  padding: 48px 0 8px;
  text-align: center;
}
.hero {
  background: var(--accent-surface);
  border-radius: 26px;
  color: var(--accent-text);
  display: flex;
  margin-bottom: 24px;
  padding: 25px;
}
.hero .icon {
  height: 42px;
  width: 42px;
}
