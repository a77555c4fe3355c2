html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/* As on a phone, long text beside an icon does not shrink it. */
svg {
  flex-shrink: 0;
}

/* As on a button, a tap leaves no caret. The browser would search a hidden screen for its position on each frame. */
[role='link'] {
  -webkit-user-select: none;
  user-select: none;
}

:focus-visible {
  outline: 2px solid light-dark(#1d4ed8, #93c5fd);
  outline-offset: -2px;
}
