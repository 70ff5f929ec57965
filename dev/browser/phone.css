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

/* The delay hides the notice during a normal launch. */
.instance-lock-notice::before {
  content: 'Siteround is open in another tab. Close that tab to continue here.';
  display: block;
  padding: 40vh 32px 0;
  font: 16px/24px Pretendard-Regular;
  text-align: center;
  animation: delay-notice 1s step-end;
}

@keyframes delay-notice {
  from {
    opacity: 0;
  }
}
