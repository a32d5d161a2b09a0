h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font: 18px/24px PlusJakartaSans-Bold;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 8px;
  font: 14px/20px PlusJakartaSans-Bold;
}

h2 svg,
a {
  color: var(--accent);
}

p,
small {
  color: var(--text-muted);
  font-size: 12px;
}

section {
  margin-bottom: 12px;
  padding: 14px 16px 12px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}

button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
  outline-color: var(--accent);
}

button,
select,
[role='switch'] {
  cursor: pointer;
}

.button {
  flex: none;
  height: 30px;
  padding: 0 14px;
  border-radius: 15px;
  background: var(--accent-tint);
  color: var(--accent);
  font-family: PlusJakartaSans-Bold;
}

header .button {
  background: var(--card);
}

.button:hover {
  background: var(--accent);
  color: var(--card);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 34px;
}

.row select,
.row [type='text'] {
  width: 148px;
  min-width: 0;
  height: 30px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--field);
  text-overflow: ellipsis;
}

form.row > :first-child {
  flex: 1;
}

form .button {
  min-width: 96px;
}

[role='switch'] {
  flex: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 22px
    no-repeat #b5b2a8;
  appearance: none;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: 12px;
  background: none;
  text-align: start;
}

.account:hover {
  background: var(--field);
}

.account small {
  display: block;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent);
  font-family: PlusJakartaSans-Bold;
}

summary {
  padding: 6px 0;
  color: var(--accent);
  cursor: pointer;
}

code {
  color: var(--text);
  font-family: PlusJakartaSans-Bold;
  user-select: all;
  white-space: nowrap;
}

.activity {
  height: 150px;
  overflow-y: auto;
  font-size: 12px;
  scrollbar-width: thin;
}

.activity li {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 3px 0;
  border-top: 1px solid var(--field);
  white-space: nowrap;
}

.activity li > :first-child {
  overflow: hidden;
  text-overflow: ellipsis;
}

.failure {
  color: var(--danger);
}
