@font-face {
  font-family: 'Inter-Regular';
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'GrandHotel-Regular';
  src: url('../src/assets/fonts/GrandHotel-Regular.ttf');
}

:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  color-scheme: light dark;
  background: light-dark(#fff, #000);
}

/* Tall phones have a notch and a home indicator. */
@media (min-height: 740px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding of the element that measures them. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither permanent scroll bars nor a focus outline around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

[aria-modal='true'] :focus-visible {
  outline: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
