@font-face {
  font-family: "Noto Sans";
  src: url("regular.ttf");
  font-display: swap;
}
@font-face {
  font-family: "Noto Sans";
  font-weight: 600;
  src: url("semibold.ttf");
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: dark;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 "Noto Sans",
    sans-serif;
  overflow-wrap: anywhere;
}
body {
  max-width: 52rem;
  margin: auto;
  padding: 8px 16px 24px;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active,
button:active {
  opacity: 0.6;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}
h1 {
  font-size: 1.5rem;
  font-weight: 600;
}
h2 {
  margin-top: 8px;
  font-weight: 600;
}
h2,
.muted,
.error {
  color: var(--muted);
  font-size: 0.875rem;
}
.error {
  color: var(--red);
}

main,
.fields,
.field,
.grow,
.value {
  display: flex;
  flex-direction: column;
}
main,
.fields {
  gap: 12px;
}
header,
footer,
.row,
.search,
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
}
header,
footer {
  justify-content: space-between;
  margin-top: 16px;
}
footer {
  margin-top: 32px;
}

nav {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  margin: 0 -16px;
  padding: 0 16px;
  scrollbar-width: thin;
}
nav a {
  flex: none;
  min-width: 48px;
  padding: 15px 12px;
  border-radius: var(--radius-pill);
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}
nav a[aria-current] {
  background: var(--line);
  color: var(--text);
}
.sections {
  flex-wrap: wrap;
  gap: 0;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--line);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button {
  display: inline-grid;
  flex: none;
  place-items: center;
  max-width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--line);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.primary,
main:not(:has(.fields)) .actions > :first-child {
  background: var(--primary);
  color: var(--onPrimary);
  outline-offset: 2px;
}
.primary {
  min-height: 56px;
  border-radius: var(--radius-card);
}

.card {
  padding: 0;
  border-radius: var(--radius-card);
  background: var(--card);
  list-style: none;
}
li + li {
  border-top: 1px solid var(--line);
}
.row {
  min-height: 56px;
  padding: 10px 16px;
  border-radius: var(--radius-card);
}
a.row::after {
  content: "";
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--muted);
  border-width: 2px 2px 0 0;
  transform: rotate(45deg);
}
.grow {
  flex: 1;
}
.title,
.value {
  font-weight: 600;
}
.value {
  align-items: flex-end;
  gap: 2px;
  max-width: 60%;
  text-align: right;
}

.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--tint-muted);
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: var(--radius-control);
}
.amber {
  background: var(--tint-amber);
  color: var(--amber);
}
.blue {
  background: var(--tint-blue);
  color: var(--blue);
}
.green,
.notice {
  background: var(--tint-green);
  color: var(--green);
}
.red,
.notice[role="alert"] {
  background: var(--tint-red);
  color: var(--red);
}

.fields {
  max-width: 40rem;
}
.field {
  gap: 4px;
}
input,
select {
  width: 100%;
  min-width: 0;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
  background: var(--card);
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--muted);
}
[aria-invalid="true"] {
  border-color: var(--red);
}
.tick input {
  flex: none;
  width: 28px;
  accent-color: var(--amber);
}

.label {
  width: 100mm;
  max-width: 100%;
  aspect-ratio: 100 / 70;
}
@media print {
  html {
    color-scheme: light;
    --background: white;
    --card: white;
    --text: black;
    --muted: black;
  }
  nav,
  footer,
  .actions,
  form,
  main:has(.label) > :not(.label) {
    display: none !important;
  }
  body:has(.label) {
    margin: 0;
    padding: 0;
    page: label;
  }
  @page label {
    size: 100mm 70mm;
    margin: 0;
  }
}
