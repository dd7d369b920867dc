.frame {
  --brand-gradient: linear-gradient(90deg, #2563eb, #7c3aed);
  --phone-height: min(880px, 100vh - 32px);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 28px;
  padding: 16px;
  overflow: auto;
  background: linear-gradient(120deg, #dbe6fd, #e9e0fc);
  color: #111827;
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
.frame button {
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: #e6edfd;
  color: #1d4ed8;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.frame button::first-letter {
  text-transform: uppercase;
}
.frame button:hover {
  background: #d3e0fc;
}
.frame button:disabled {
  opacity: 0.45;
  cursor: default;
}

.phone {
  position: relative;
  flex: none;
  box-sizing: border-box;
  width: 410px;
  height: var(--phone-height);
  padding: 38px 10px 24px;
  border-radius: 44px;
  background: #020617;
  color: #fff;
  box-shadow:
    0 0 0 2px #475569,
    0 20px 50px rgb(15 23 42 / 30%);
}
/* The home indicator. */
.phone::after {
  content: '';
  position: absolute;
  bottom: 10px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #94a3b8;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 18px;
  background: #f9fafb;
}
.landscape .phone {
  width: 864px;
  height: 432px;
}
.landscape .guide {
  display: none;
}
.status-bar {
  position: absolute;
  inset: 11px 34px auto;
  display: flex;
  align-items: center;
  gap: 6px;
  font-weight: 600;
}
.status-bar time {
  flex: 1;
}
.lock-screen {
  position: absolute;
  inset: 38px 10px 24px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 32px 16px;
  border-radius: 17px;
  background: linear-gradient(160deg, #1e3a8a, #3b0764);
}
.lock-screen time {
  font-size: 72px;
  font-weight: 300;
}
.lock-screen p {
  display: grid;
  align-self: stretch;
  margin: 0;
  padding: 12px 16px;
  border-radius: 18px;
  background: rgb(255 255 255 / 16%);
}
.lock-screen button {
  margin-top: auto;
}

.panel {
  display: flex;
  flex: 0 1 330px;
  flex-direction: column;
  gap: 12px;
  min-width: 260px;
  height: var(--phone-height);
  overflow: auto;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: 22px;
  background: var(--brand-gradient);
  color: #fff;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 10px 8px;
  padding: 16px 18px;
  border-radius: 22px;
  background: #fff;
}
.panel :is(h1, h2, label, p, ol, blockquote) {
  width: 100%;
  margin: 0;
}
.panel h1 {
  font-size: 22px;
}
.panel h2 {
  font-size: 16px;
}
.panel p {
  order: 1;
  color: #636a78;
}
.panel output {
  color: #1d4ed8;
  font-size: 18px;
  font-weight: 700;
  letter-spacing: 2px;
}
.panel ol {
  display: grid;
  gap: 10px;
  padding-left: 20px;
}
.panel li::marker {
  color: #1d4ed8;
  font-weight: 700;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  accent-color: #2563eb;
  cursor: pointer;
}
.panel [role='switch'] {
  flex: none;
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
  background: #94a3b8 radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat;
}
.panel [role='switch']:checked {
  background-color: #2563eb;
  background-position: right;
}
.captions blockquote {
  padding: 8px 12px;
  border-radius: 14px;
  background: #eef0f3;
  color: #4b5563;
}
.captions blockquote:first-of-type {
  background: #e6edfd;
  color: #1d4ed8;
  font-weight: 600;
}
