:root {
  --background: #f1eada;
  --pattern: #d8cdb3;
  --surface: #fffcf4;
  --outline: #d9ceb5;
  --text: #26221c;
  --secondary-text: #635b4d;
  --primary: #ae431d;
  --on-primary: #fffaf0;
  --highlight: #fae07a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #191714;
    --pattern: #2b2721;
    --surface: #26231e;
    --outline: #3e382f;
    --text: #f3ecdd;
    --secondary-text: #b6ac99;
    --primary: #f2936a;
    --on-primary: #2a1206;
    --highlight: #6a5713;
  }
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
  background: radial-gradient(var(--pattern) 1px, transparent 1px) 0 0 / 18px 18px var(--background);
  color: var(--text);
  font: 1rem/1.55 'Noto Sans', system-ui, sans-serif;
  overflow-wrap: break-word;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 28px;
  font-weight: 600;
}
h1,
h2 {
  font-family: ui-serif, Georgia, 'Noto Serif', serif;
  line-height: 1.2;
}
h1 {
  margin: 0 0 12px;
  font-size: clamp(1.5rem, 8.5vw, 2.125rem);
}
h1 span {
  background: linear-gradient(transparent 58%, var(--highlight) 58% 92%, transparent 92%);
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.3125rem;
}
p,
ul {
  margin: 0 0 12px;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 8px;
}
li::marker,
a {
  color: var(--primary);
}
strong,
dt {
  font-weight: 600;
}
dd {
  margin: 2px 0 0;
}
dd + dt {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--outline);
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 20px;
}
footer a {
  padding: 10px 12px;
}
.icon {
  width: 36px;
}
.secondary {
  color: var(--secondary-text);
}
.card {
  margin: 16px 0;
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}
ul.card {
  padding-left: 36px;
}
.card > :last-child {
  margin-bottom: 0;
}
.dialog {
  width: min(100%, 26rem);
  margin: auto;
  padding: 32px 24px;
  text-align: center;
}
.dialog .icon {
  width: 84px;
  margin-bottom: 16px;
  rotate: -4deg;
}
.dialog .secondary {
  font-size: 0.875rem;
}
.button {
  display: block;
  margin: 24px 0 20px;
  padding: 14px 20px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
