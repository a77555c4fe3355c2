.scenes {
  position: relative;
  flex: 1 1 0;
}

.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* A hidden screen keeps its layout and scroll position, but is not painted and cannot be focused. */
.scene[aria-hidden='true'],
[aria-hidden='true'] > [role='tabpanel'] {
  content-visibility: hidden;
  z-index: -1;

  @supports not (content-visibility: hidden) {
    visibility: hidden;
  }
}
