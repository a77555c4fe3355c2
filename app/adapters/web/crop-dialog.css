.crop-dialog {
  display: flex;
  flex-direction: column;
  width: min(100vw, 640px);
  max-width: none;
  height: min(100dvh, 860px);
  max-height: none;
  padding: 0;
  border: 0;
  color-scheme: dark;
  color: #f3efe9;
  background: #151311;
  font:
    600 16px 'Inter Variable',
    system-ui,
    sans-serif;

  @media (width > 640px) {
    border-radius: 16px;
  }

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  h2 {
    margin: 16px;
    font: inherit;
    text-align: center;
  }

  .crop-viewport {
    position: relative;
    flex: 1;
    background: #686156;
  }

  footer {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px 12px;
    padding: 8px 16px 16px;
  }

  input {
    grid-column: span 2;
    height: 44px;
    margin: 0;
    accent-color: #f3efe9;
  }

  button {
    min-height: 48px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    background: #2c2824;
    font: inherit;
    cursor: pointer;

    &.primary {
      color: #1f1c18;
      background: #f3efe9;
    }

    &:active {
      opacity: 0.65;
    }
  }
}
