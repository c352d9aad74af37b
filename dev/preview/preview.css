@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: flex;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e4d9c9, #060504);
  font:
    14px system-ui,
    sans-serif;
}

/* The body is the phone. Its transform keeps sheets, which are fixed, inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  transform: translateZ(0);
  contain: paint;
}

#phone {
  display: flex;
  height: 100%;
}

/* Covered screens keep their layout, as on a phone. With none, a list finds
   that all its rows fit, and mounts them. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#phone :is(input, textarea) {
  outline: none;
}

#controls {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 8px;
  border-radius: 0 0 8px 8px;
  background: #333c;
  color: white;
  font-size: 10px;
}

#controls[open] {
  padding: 8px 12px;
  background: #333;
  font-size: 14px;
}

#controls > :not(summary) {
  display: block;
  margin-top: 10px;
  white-space: nowrap;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: 16px 12px auto;
  width: calc(100% - 24px);
  padding: 16px;
  border: 0;
  border-radius: 20px;
  box-shadow: 0 4px 24px #0008;
  font: inherit;
  text-align: left;
  white-space: pre-line;
}

@media (min-width: 720px) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #2b2823;
  }

  #controls {
    top: 16px;
    left: 16px;
    translate: none;
    border-radius: 8px;
  }
}
