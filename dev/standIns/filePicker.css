.file-picker {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  font:
    15px NotoSans_400Regular,
    sans-serif;
}
.file-picker::backdrop {
  background: #0008;
}
.file-picker h2 {
  margin: 0;
  padding: 16px;
  font:
    17px NotoSans_600SemiBold,
    sans-serif;
}
.file-picker button,
.file-picker label {
  position: relative;
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 14px 16px;
  border: 0;
  border-top: 1px solid #8884;
  background: none;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.file-picker input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
