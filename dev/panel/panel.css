#dev-panel {
  display: none;
}

#tab-notice {
  margin: 0;
  padding: 24px;
  background: #f1eada;
  font: 16px sans-serif;
}

@media (min-width: 720px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    overflow: hidden;
    background: #49443a;
  }

  /* The transform makes the frame the containing block of modals, which are position: fixed. */
  html > body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    overflow: clip;
    transform: translateZ(0);
  }

  #dev-panel {
    display: block;
    width: 240px;
    color: #f3ecdd;
    font:
      13px NotoSans_400Regular,
      sans-serif;
  }
  #dev-panel h1 {
    margin: 0;
    font:
      32px Caveat_700Bold,
      sans-serif;
  }
  #dev-panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 14px 0 0;
    padding: 6px 0 0;
    border: 0;
  }
  #dev-panel button {
    flex-grow: 1;
    padding: 8px;
    border: 0;
    border-radius: 8px;
    background: #26231e;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  #dev-panel button[aria-pressed='true'] {
    background: #f2936a;
    color: #2a1206;
  }
  #dev-panel a {
    width: 100%;
    color: #fae07a;
  }
}
