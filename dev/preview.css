html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  overflow: hidden;
}

body {
  background: light-dark(#e6effb, #0b1220);
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has overlay scroll indicators, no text selection on labels and no focus ring on fields. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

:not(input, textarea) {
  user-select: none;
}

input,
textarea {
  outline: none;
}

/* The body is the phone, so that dialogs, which are its fixed children, stay inside the frame. */
@media (min-width: 600px) and (min-height: 500px) {
  html:not(.frameless) {
    display: grid;
    place-items: center;
    background: light-dark(#8794a8, #272f3f);
  }

  html:not(.frameless) body {
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100vh - 40px);
    padding: 16px 0 0;
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #0f1420,
      0 24px 64px rgb(0 0 0 / 40%);
    transform: translateZ(0);
  }
}
