@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#d6dde2, #04090c);
}

#root {
  display: flex;
  height: 100dvh;
  margin: 0 auto;
  overflow: hidden;
}

/* The app draws its own focus style around inputs. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background: white !important;
}

/* A covered screen keeps its layout on a phone. Without one, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* React Native does not shrink a flex item by default. */
svg {
  flex-shrink: 0;
}

/* A desktop window shows a phone. Device emulation gets the whole viewport. */
@media (pointer: fine) {
  #root {
    max-width: 390px;
  }
}
