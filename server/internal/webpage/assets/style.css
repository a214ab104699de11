/* The colors are the app's, from src/styles/colors.ts. */
:root {
  color-scheme: light dark;
  --brand: #07393d;
  --primary: #00737a;
  --on-primary: #ffffff;
  --primary-tint: #ddf5f2;
  --page: #f5f7f7;
  --card: #ffffff;
  --border: #e1e6e8;
  --input-border: #7c8a91;
  --text: #111b1f;
  --text-muted: #58646b;
  --danger: #b4232f;
  --danger-tint: #fde9ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #40e0d0;
    --on-primary: #04292c;
    --primary-tint: #12383a;
    --page: #101214;
    --card: #1a1f23;
    --border: #2b3137;
    --input-border: #6b7880;
    --text: #f3f6f7;
    --text-muted: #a5b1b8;
    --danger: #ff8a8f;
    --danger-tint: #3b1a1d;
  }
}

@font-face { font-family: Comfortaa; font-weight: 700; font-display: swap; src: url(Comfortaa-Bold.ttf); }

* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.45 -apple-system, 'Segoe UI', Roboto, sans-serif; }
header, h1, h2, .button { font-family: Comfortaa, sans-serif; font-weight: 700; }
h1 { font-size: 1.5rem; line-height: 1.3; }
h2 { margin-top: 8px; font-size: 1.0625rem; }
a { color: var(--primary); }

header { display: grid; justify-items: center; gap: 8px; padding: 28px 16px 56px; background: var(--brand); color: #ffffff; font-size: 1.375rem; }
main, form { display: grid; gap: 16px; }
main { width: min(100% - 32px, 34rem); margin: -32px auto 0; padding: 24px 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 12px; font-size: 0.875rem; }
footer a { padding: 12px; }

label { display: grid; gap: 4px; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--page); color: inherit; font: inherit; font-weight: 400; }
.checkbox { display: flex; align-items: center; gap: 12px; font-weight: 400; }
.checkbox input { flex: none; width: 22px; accent-color: var(--primary); }

.button { padding: 15px 24px; border: 0; border-radius: 30px; background: var(--primary); color: var(--on-primary); font-size: 1rem; line-height: 1.375; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.65; }
.summary, .error, .code { padding: 12px 16px; border-radius: 12px; background: var(--primary-tint); }
.danger, .error { background: var(--danger-tint); color: var(--danger); }
.code { color: var(--primary); text-align: center; }
.code strong { display: block; color: var(--text); font-size: clamp(1.5rem, 8vw, 2.125rem); letter-spacing: 0.12em; user-select: all; }
.hint { color: var(--text-muted); font-size: 0.875rem; }
