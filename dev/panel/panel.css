.dev-desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: radial-gradient(at top, var(--wash), var(--page) 75%);

  & iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid var(--border);
    border-radius: 32px;
  }
}

#dev-panel {
  color: var(--text);
  color-scheme: dark;
  accent-color: var(--accent);
  font:
    13px/18px system-ui,
    sans-serif;

  & aside {
    display: grid;
    align-content: start;
    gap: 12px;
    overflow-y: auto;
  }
  & section {
    display: grid;
    gap: 10px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--card);
  }
  & section > div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 8px;
  }
  & h1 {
    margin: 0 4px;
    font-size: 19px;
    line-height: 25px;
  }
  & h2 {
    margin: 0;
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  & p {
    margin: 0;
    color: var(--muted);
    white-space: pre-line;
  }
  & code {
    color: var(--text);
    user-select: all;
  }
  & label {
    display: flex;
    align-items: center;
    gap: 4px;
  }
  & .range {
    display: grid;
    grid-template-columns: 84px minmax(0, 1fr) 62px;
  }
  & output {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }

  & button,
  & .file {
    position: relative;
    flex: auto;
    justify-content: center;
    padding: 9px 10px;
    border: 0;
    border-radius: 10px;
    background: var(--track);
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;

    &:hover,
    &:focus-within {
      filter: brightness(1.2);
    }
    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }
  & button.main {
    background: var(--fill);
  }
  & .file input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

.dev-desk #dev-panel {
  & summary {
    display: none;
  }
  & aside {
    width: 380px;
    height: min(844px, 100vh - 48px);
  }
}

/* With no frame, the handle keeps within the app's 20-point gutter. */
body:not(.dev-desk) #dev-panel {
  & summary {
    position: fixed;
    top: 38%;
    right: 0;
    z-index: 10001;
    width: 16px;
    border-radius: 8px 0 0 8px;
    background: var(--fieldEdge);
    line-height: 48px;
    text-align: center;
    list-style: none;
    cursor: pointer;

    &::before {
      content: '‹';
    }
  }
  & [open] summary::before {
    content: '›';
  }
  & aside {
    position: fixed;
    inset: 45% 0 0;
    z-index: 10000;
    padding: 16px 20px;
    border-top: 1px solid var(--fieldEdge);
    background: var(--sheet);
  }
}
