/* The app draws its own focused border, as it does on a phone. */
#root input,
#root textarea {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
#root textarea {
  field-sizing: content;
}

/* On a phone, a word that is wider than its row breaks. */
#root [dir='auto']:not([aria-hidden='true']) {
  min-width: 0;
}

* {
  /* Font hinting on Linux makes word spacing uneven. */
  text-rendering: geometricPrecision;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

.date-dialog {
  border: 0;
  border-radius: 20px;
  padding: 24px;
  font: 16px system-ui;
}

.date-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
}

.date-dialog label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.date-dialog :is(input, button) {
  min-height: 48px;
  padding: 0 16px;
  font: inherit;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dae5db, #050807);
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #293a32,
      0 24px 64px #0006;
    /* Clips the corners, and keeps fixed-position children inside the frame. */
    contain: paint;
  }
}
