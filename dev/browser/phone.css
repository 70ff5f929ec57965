@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}

@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

body {
  margin: 0;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

.phone-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  /* Matches `lineBreakStrategyIOS="hangul-word"`. */
  word-break: keep-all;
}

.phone-screen * {
  scrollbar-width: none;
}

.phone-screen :is(input, textarea) {
  min-width: 0;
  outline: none;
}
