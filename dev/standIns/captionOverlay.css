.video-app {
  position: fixed;
  inset: 0;
  z-index: 10000;
  overflow: hidden;
  padding-top: env(safe-area-inset-top);
  background: #2b3038;
  color: #fff;
  font:
    14px/20px NotoSans_400Regular,
    sans-serif;
}
.video-app button {
  min-width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.video-app > button {
  margin: 8px;
  padding: 0 12px;
}
.video-app video {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  background: #000;
}
.video-app h1 {
  margin: 0 20px 4px;
  font:
    19px/26px NotoSans_600SemiBold,
    sans-serif;
}
.video-app > p {
  margin: 0 20px 20px;
  color: #c5cad3;
}

.caption-bubble {
  position: absolute;
  left: 12px;
  right: 12px;
  display: flex;
  padding-left: 16px;
  border-radius: 16px;
  background: #14120ff0;
  box-shadow: 0 6px 20px #0008;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.caption-bubble::before {
  content: '';
  position: absolute;
  top: 7px;
  left: calc(50% - 16px);
  width: 32px;
  height: 4px;
  border-radius: 2px;
  background: #ffffff59;
}
.caption-bubble div {
  display: grid;
  flex: 1;
  gap: 2px;
  padding: 18px 0 14px;
}
.caption-bubble p {
  margin: 0;
  font-size: 13px;
  line-height: 18px;
}
.caption-bubble .original {
  color: #d6cebf;
}
.caption-bubble .text {
  font:
    17px/24px NotoSans_600SemiBold,
    sans-serif;
}
.caption-bubble .notice {
  color: #f7d353;
}
.caption-bubble button {
  color: #d6cebf;
  font-size: 22px;
}
