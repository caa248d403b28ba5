:root {
  --background: #1a1a2e;
  --surface: #16213e;
  --divider: #2a2a4a;
  --text: #ffffff;
  --text-secondary: #aaaacc;
  --outline: #7a7aa0;
  --accent: #00bfff;
  --on-accent: #0a0c1c;
  --warning: #f59e0b;
  --success: #22c55e;
  --error: #ff8a80;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 16px 24px 48px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 24px;
  border-bottom: 1px solid var(--divider);
}

.brand {
  color: var(--accent);
  font-size: 1.5rem;
  font-weight: 700;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

a {
  color: var(--accent);
}

nav a {
  padding: 12px 0;
  color: var(--text-secondary);
  text-decoration: none;
}

nav a[aria-current] {
  box-shadow: 0 2px var(--accent);
  color: var(--text);
}

h1 {
  margin: 32px 0 8px;
  font-size: 2rem;
  line-height: 1.2;
}

h2 {
  margin: 32px 0 4px;
  font-size: 1.1875rem;
}

p,
dd {
  margin: 0;
  color: var(--text-secondary);
}

.lead {
  color: var(--text);
  font-size: 1.1875rem;
}

aside,
dl,
form,
.confirmation {
  margin: 16px 0;
  padding: 16px 24px;
  border-radius: 20px;
  background: var(--surface);
}

aside {
  background: color-mix(in srgb, var(--warning) 14%, var(--background));
}

aside h2 {
  margin-top: 0;
  color: var(--warning);
}

aside p {
  color: var(--text);
}

dt,
label {
  font-weight: 600;
}

dd + dt {
  margin-top: 16px;
}

input,
button {
  width: 100%;
  min-height: 56px;
  margin: 8px 0;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--background);
  color: var(--text);
}

button {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

button.destructive {
  background: var(--error);
}

[role='alert'] {
  color: var(--error);
}

.confirmation {
  color: var(--success);
  font-weight: 600;
}
