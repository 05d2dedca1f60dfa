/* The page around the app, and the notice shown when the app cannot start. */
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #1a1e16;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

.notice {
  margin: auto;
  padding: 24px;
  max-width: 26em;
  color: #e8dfd0;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.notice img {
  width: 72px;
  border-radius: 16px;
}

.notice h1 {
  color: #c4a882;
  font-size: 1.25rem;
}

:is(button, [role='tab'], [role='radio'], [role='checkbox'], [role='switch']) {
  user-select: none;

  /* A phone holds the pressed look for a moment after a quick tap. So does :active, where the library's own look does not. */
  &:active:not([aria-disabled='true']) {
    opacity: 0.65;
  }
}
