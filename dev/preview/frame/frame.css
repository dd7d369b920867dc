.frame {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #cbd5e1;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  overflow: hidden;
  border: 8px solid #0f172a;
  border-radius: 40px;
  background: #0f172a;
}
.phone iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
}
.phone.landscape iframe {
  width: 844px;
  height: 390px;
}
.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #020617;
  color: #f8fafc;
}
.panel {
  display: grid;
  gap: 12px;
  width: 340px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
.panel h2,
.panel label,
.panel p,
.panel ol {
  width: 100%;
  margin: 0;
}
.panel h2 {
  font-size: 16px;
}
.panel button {
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: #e6edfd;
  color: #1d4ed8;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
