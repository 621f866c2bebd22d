/* The app's colours, and the Django admin variables that take them. */
:root {
  color-scheme: light dark;

  --primary: light-dark(#d9362f, #ff7b72);
  --primary-fg: light-dark(#ffffff, #141414);
  --primary-text: light-dark(#c22e28, #ff7b72);
  --primary-container: light-dark(#fff1ef, #38201e);
  --success-text: light-dark(#15803d, #5fd68b);
  --success-container: light-dark(#eaf8ef, #16301f);
  --warning-text: light-dark(#a14a06, #ffc266);
  --warning-container: light-dark(#fff4e0, #382b14);
  --body-bg: light-dark(#ffffff, #141414);
  --darkened-bg: light-dark(#f6f5f3, #1f1f1f);
  --hairline-color: light-dark(#e7e5e2, #2e2e2e);
  --body-fg: light-dark(#171717, #f2f2f2);
  --body-quiet-color: light-dark(#6b6b6b, #a6a6a6);

  --body-loud-color: var(--body-fg);
  --body-medium-color: var(--body-quiet-color);
  --border-color: var(--hairline-color);
  --link-fg: var(--primary-text);
  --link-hover-color: var(--primary-text);
  --error-fg: var(--primary-text);
  --button-fg: var(--primary-fg);
  --button-bg: var(--primary);
  --button-hover-bg: var(--primary-text);
  --default-button-bg: var(--primary);
  --default-button-hover-bg: var(--primary-text);
  --message-success-bg: var(--success-container);
  --message-warning-bg: var(--warning-container);
  --font-family-primary: system-ui, sans-serif;

  --page-gutter: max(20px, (100vw - 1120px) / 2);
}
