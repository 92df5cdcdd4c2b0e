/* Gives the page a phone's safe area, status bar and home indicator. */
:root {
  --inset-top: 47px;
  --inset-bottom: 24px;
  --frame-color: #1e293b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --frame-color: #f1f5f9;
  }
}

/* react-native-safe-area-context measures an element padded by env(safe-area-inset-*). */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html::before,
html::after,
body::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

/* The clock. The empty alternative text keeps it out of the accessibility tree. */
html::before {
  content: '9:41' / '';
  top: 16px;
  left: 34px;
  color: var(--frame-color);
  font:
    700 15px Roboto,
    system-ui,
    sans-serif;
}

/* Signal and battery. */
html::after {
  content: '';
  top: 19px;
  right: 26px;
  width: 50px;
  height: 12px;
  background: var(--frame-color);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 50 12'%3E%3Cpath d='M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM48 4h2v4h-2z'/%3E%3Crect x='25.500' y='.5' width='21' height='11' rx='3' fill='none' stroke='black'/%3E%3Crect x='27' y='2' width='18' height='8' rx='2'/%3E%3C/svg%3E");
}

/* The home indicator. */
body::after {
  content: '';
  bottom: 7px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: var(--frame-color);
}

/* A phone draws no scrollbar that takes up width. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
