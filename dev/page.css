@font-face {
  font-family: FiraSans-Regular;
  src: url('../app/assets/fonts/FiraSans-Regular.ttf');
}
@font-face {
  font-family: FiraSans-Medium;
  src: url('../app/assets/fonts/FiraSans-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #dfe2d8;
  color: #24281f;
  font:
    14px/1.35 FiraSans-Regular,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: clip;
  border: 8px solid #24281f;
  border-radius: 28px;
  background: #f4f2ec;
}

#panel {
  width: 420px;
  max-height: calc(100dvh - 24px);
  overflow-y: auto;
}
#panel h1 {
  margin: 0 0 8px;
  font: 20px FiraSans-Medium;
}
#panel h2 {
  width: 100%;
  margin: 0;
  font: 15px FiraSans-Medium;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 10px;
  background: #fff;
}
#panel p,
#panel pre {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#panel pre {
  padding: 6px 8px;
  border-radius: 6px;
  background: #f4f2ec;
}
#panel label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}
#panel button,
#panel select {
  padding: 5px 10px;
  border: 1px solid #7c8274;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#panel button.primary {
  width: 100%;
  padding: 12px;
  border: 0;
  background: #3f6b2a;
  color: #fff;
  font: 18px FiraSans-Medium;
}
#panel .panel-toggle {
  display: none;
}

@media (max-width: 880px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  #panel {
    position: fixed;
    top: 0;
    left: 0;
    width: auto;
    max-height: 100dvh;
    background: #dfe2d8;
  }
  #panel .panel-body {
    padding: 8px 8px 8px 24px;
  }
  #panel .panel-body:not(.open) {
    display: none;
  }
  #panel .panel-toggle {
    position: fixed;
    top: 45%;
    left: 0;
    display: block;
    padding: 8px 0;
    border-radius: 0 6px 6px 0;
    font-size: 9px;
    line-height: 1;
    writing-mode: vertical-rl;
  }
}
