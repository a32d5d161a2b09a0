:root {
  --page: #e9e7e1;
  --card: #fbfaf7;
  --field: #efede7;
  --text: #1b1c1a;
  --text-muted: #62615a;
  --accent: #0b7550;
  --accent-tint: #dcf2e8;
  --danger: #b3261e;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    13px/18px PlusJakartaSans-Medium,
    sans-serif;
}

#root {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 36px;
  padding: 16px 32px;
}

.phone {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  /* Shorter in a low window, so that the tab bar stays in view. */
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #050505;
  border-radius: 56px;
  background: #121212;
  box-shadow:
    0 0 0 2px #4a4a48,
    0 24px 60px #0004;
}

.panel {
  flex: 1;
  min-width: 0;
  max-width: 960px;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin: 4px 0 16px;
}

.panel header img {
  width: 40px;
}

.panel hgroup {
  flex: 1 0 180px;
}

.sections {
  columns: 280px;
  column-gap: 12px;
}

/* The panel scrolls beside the phone. */
@media (width > 800px) {
  .panel {
    max-height: max(588px, 100vh - 32px);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

@media (width <= 800px) {
  #root {
    flex-direction: column;
    align-items: center;
    gap: 16px;
    padding: 16px 0;
  }
  .panel {
    width: 100%;
    padding: 0 12px;
  }
}

/* In a phone-sized window the app fills the window, with the panel under it. */
@media (width <= 440px) {
  #root {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
}
