/* What React Native's styles cannot say. The colours are those of src/theme.js. */
@import './fonts/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #2c3d5b;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Two rings, so that one of them shows on white and the other on navy. */
:focus-visible {
  outline: 2px solid #1e2b4f !important;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff !important;
}

/* A field shows its focus on the frame around it. */
[data-framed]:focus-visible {
  outline: none !important;
  box-shadow: none !important;
}

/* A hint that is too long for its field ends in an ellipsis. */
::placeholder {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

/* Safari on a phone zooms into any field with smaller text. */
@media (pointer: coarse) {
  [data-framed] {
    font-size: max(16px, 1rem) !important;
  }
}

/* The field has its own button for this. */
::-ms-reveal {
  display: none;
}

@media (hover: hover) {
  [data-tappable]:not([aria-disabled='true']):hover {
    background-image: linear-gradient(#7288b31f, #7288b31f);
  }
}

/* Korean breaks between words. Japanese keeps small kana and long marks off the start of a line. */
:lang(ko) {
  word-break: keep-all;
}

:lang(ja) {
  line-break: strict;
}
