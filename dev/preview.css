body {
  margin: 0;
  background: #c8cdc4;
  color: #1a1d19;
}

#phone {
  display: flex;
  height: 100vh;
  overflow: clip;
}

/* On a phone, a screen below the top of the stack keeps its layout. React Navigation's browser build
   removes it, and a list that measures its rows as empty then mounts hundreds of them. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#controls {
  display: grid;
  gap: 12px;
  padding: 16px;
  font: 14px/20px 'TypoPRO-Roboto-Regular';
}

#controls fieldset {
  display: grid;
  gap: 6px;
  align-content: start;
  min-width: 0;
  margin: 0;
  padding: 8px 16px 14px;
  border: 0;
  border-radius: 12px;
  background: #fbfaf5;
}

#controls legend {
  float: left;
  padding: 4px 0;
  font: 16px/24px 'TypoPRO-RobotoSlab-Bold';
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

#controls :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 55%;
  font: inherit;
}

#controls :is(input, a) {
  accent-color: #23613a;
  color: #23613a;
}

/* A narrow window is all phone, with the controls below it. A wide one shows them side by side. */
@media (min-width: 800px) {
  #root {
    display: flex;
    justify-content: center;
    gap: 16px;
    height: 100vh;
  }

  #phone {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #0e1410;
    border-radius: 32px;
    box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  }

  #controls {
    flex: 0 1 680px;
    grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
    align-content: safe center;
    overflow-y: auto;
  }
}
