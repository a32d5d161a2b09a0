:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  /* Above react-native-web's Modal, which uses 9999. */
  --system-z-index: 10000;
  color-scheme: dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #121212;
}

#root {
  display: flex;
}

.splash {
  margin: auto;
}

/*
 * A desktop browser reports 0 for env(safe-area-inset-*), and a page cannot set
 * it. This sets the padding of the element that SafeAreaProvider measures.
 */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/*
 * In a right-to-left layout a phone swaps textAlign 'left' and 'right' on Text.
 * The class suffixes are react-native-web's hashes of those two styles.
 */

[dir='rtl']
  :is([class*='-fdjqy7'], [style*='text-align: left']):not(input, textarea) {
  text-align: right !important;
}

[dir='rtl']
  :is([class*='-1ff274t'], [style*='text-align: right']):not(input, textarea) {
  text-align: left !important;
}

/* As on a phone, each paragraph of a Text takes the direction of its own script. */
[dir='auto'] {
  unicode-bidi: plaintext;
}

/* Browser artefacts that a phone does not have */

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

input,
select,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: #f3efe0;
}

input::-ms-reveal {
  display: none;
}

/* The operating system's parts */

.status-bar,
.home-indicator,
.notification {
  position: fixed;
  z-index: var(--system-z-index);
  color: #fff;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: 4px 30px 0;
  font: 15px PlusJakartaSans-Bold;
  pointer-events: none;
}

.status-bar::before {
  content: attr(data-time);
  margin-inline-end: auto;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #ffffffb3;
  pointer-events: none;
}

.notification {
  top: var(--inset-top);
  left: 8px;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% - 16px);
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: #3a3a3c;
  box-shadow: 0 8px 32px #000a;
  font:
    14px/19px PlusJakartaSans-Regular,
    sans-serif;
  text-align: start;
  cursor: pointer;
  animation: slide-in 250ms ease-out;
}

.notification img {
  width: 38px;
}

.notification strong {
  display: block;
  font:
    14px/20px PlusJakartaSans-Bold,
    sans-serif;
}

@keyframes slide-in {
  from {
    transform: translateY(-150%);
  }
}
