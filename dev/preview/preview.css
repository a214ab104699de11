@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';

@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
}

body {
  margin: 0;
  font-family: Roboto, sans-serif;
}
#root {
  display: flex;
  height: 100vh;
}
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
#controls {
  display: none;
}

@media (min-width: 720px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dfe4e6;
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    border: 6px solid #111b1f;
    border-radius: 24px;
  }
  #controls {
    display: grid;
    gap: 16px;
    width: 240px;
  }
  #controls label {
    display: grid;
    gap: 4px;
  }
}
