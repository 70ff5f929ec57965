/* createMap.ts sets a CSS variable for each colour token. */

@font-face {
  font-family: Pretendard;
  font-weight: 500;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-Medium.subset.woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2');
}

body,
#map {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: var(--mapLand);
  font:
    500 12px/16px Pretendard,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

#attribution,
#region-notice {
  position: fixed;
  left: 12px;
  margin: 0;
  border-radius: 6px;
  color: var(--onSurfaceVariant);
  pointer-events: none;
}

#attribution {
  bottom: calc(var(--insetBottom, 0px) + 3px);
  font-size: 10px;
  padding: 0 4px;
  background: var(--mapLand);
}

#region-notice {
  bottom: calc(var(--insetBottom, 0px) + 24px);
  padding: 4px 8px;
  background: var(--surface);
}

/* A teardrop, rotated around its tip, which is at the centre of the map. */
[data-mode='picker'] #picker-pin {
  position: fixed;
  right: 50%;
  bottom: 50%;
  width: 32px;
  height: 32px;
  border: 2px solid var(--surface);
  border-radius: 50% 50% 0;
  background: radial-gradient(var(--onPrimary) 5.5px, var(--primary) 6.5px);
  box-shadow: 2px 2px 8px -2px var(--scrim);
  transform: rotate(45deg);
  transform-origin: bottom right;
  pointer-events: none;
}
