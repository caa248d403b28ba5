html {
  height: 100%;
  overflow: hidden;
  background: #0a0c1c;
  color-scheme: dark;
  font:
    14px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

/* The body is the phone. Its transform makes it the containing block of modals. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}
#root {
  display: flex;
  height: 100%;
  overflow: clip;
}
body * {
  scrollbar-width: none;
}
input:not([type='checkbox']) {
  outline: none;
}

/* A phone-sized window hides the controls. They stay in the document, for tests. */
#controls {
  position: absolute;
  top: 0;
  left: calc(100% + 24px);
  width: 260px;
  height: 100%;
  overflow-y: auto;
  color: #aaaacc;
}
#controls fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #2a2a4a;
  border-radius: 12px;
}
#controls legend {
  color: white;
  font-weight: 600;
}
#controls label {
  display: flex;
  align-items: center;
  gap: 6px;
}
#controls ol {
  max-height: 160px;
  margin: 0;
  padding-left: 28px;
  overflow-y: auto;
}

@media (max-width: 599px) {
  body {
    overflow: clip;
  }
}

@media (min-width: 600px) {
  body {
    width: 390px;
    max-height: 932px;
    margin-left: max(0px, calc(50% - 340px));
    outline: 1px solid #2a2a4a;
  }
}

.preview-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
}
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
  outline: none;
}
.town-label {
  font-size: 13px;
  white-space: nowrap;
  pointer-events: none;
}
.town-label::after {
  content: attr(data-name);
}

/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A covered screen keeps its layout, as on a phone. With the navigator's `display: none`,
   FlashList measures its rows as empty and loses the scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls an `overflow: hidden` box to reveal a focused child, which displaces a bottom
   sheet inside its container. A phone never does. */
#root div:has(> div > [aria-label='Bottom Sheet']) {
  overflow: clip !important;
}
