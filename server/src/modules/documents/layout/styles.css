/* Lengths are CSS pixels at 96 dpi, so an A4 page is 794 by 1123. */

* {
  box-sizing: border-box;
  margin: 0;
}

.page {
  --text: #171c1a;
  --text-muted: #5a635f;
  --border: #dde3e0;
  --surface: #f4f7f5;
  --accent: #25c088;
  --accent-text: #0b7350;
  --warning-text: #855700;
  --danger-text: #b3261e;

  color: var(--text);
  font-family: 'Plus Jakarta Sans', 'Noto Sans Arabic';
  /* The font's ligatures redraw typed text, such as a hyphen between digits. */
  font-variant-ligatures: none;
  font-size: 12px;
  line-height: 1.5;
  overflow-wrap: anywhere;
  word-spacing: 0.08em;
}

/* Text */

.text {
  text-align: left;
}

.prose {
  color: var(--text);
  line-height: 1.6;
}

.prose[dir='rtl'],
.align-right .text {
  text-align: right;
}

.strong {
  font-weight: 600;
}

.muted {
  color: var(--text-muted);
  font-size: 10.5px;
}

.finding {
  color: var(--danger-text);
  font-weight: 600;
}

.footnote {
  margin-top: 12px;
}

/* Title block, header and footer */

.title-block {
  display: flex;
  gap: 24px;
  padding-bottom: 18px;
  border-bottom: 2px solid var(--accent);
}

.title-text {
  flex: 1;
  min-width: 0;
  font-size: 15px;
}

.title-row {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-top: 14px;
}

h1 {
  font-size: 30px;
  font-weight: 700;
  letter-spacing: -0.5px;
  line-height: 1.3;
}

.brand {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 0.55em;
  font-weight: 700;
}

.brand img {
  width: 1.8em;
  height: 1.8em;
}

.reference {
  display: flex;
  gap: 0.4em;
  min-width: 0;
}

.reference-label {
  flex-shrink: 0;
  color: var(--text-muted);
}

.qr-code {
  width: 98px;
  height: 98px;
}

.page-header,
.page-footer {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 14px 48px;
}

.page-header .reference {
  max-width: 460px;
  margin-left: auto;
}

.page-header .text,
.photo-caption .text {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page-footer {
  color: var(--text-muted);
  font-size: 10px;
}

.page-counter {
  display: flex;
  gap: 3px;
  margin-left: auto;
}

.watermark {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
}

.watermark p {
  color: #b3261e1f;
  font-size: 220px;
  font-weight: 700;
  transform: rotate(-30deg);
}

/* Status */

.chip {
  flex-shrink: 0;
  padding: 3px 11px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 700;
}

.notice {
  margin-top: 18px;
  padding: 11px 16px 0;
  border-radius: 6px;
}

/* Holds the bottom padding, so that a page never starts with padding alone. */
.notice p:last-child {
  padding-bottom: 11px;
  break-inside: avoid;
}

.neutral {
  background: var(--surface);
  color: var(--text-muted);
}

.success {
  background: #e0f6ee;
  color: var(--accent-text);
}

.info {
  background: #e6f1fe;
  color: #175ca8;
}

.warning {
  background: #fcf2dc;
  color: var(--warning-text);
}

.danger {
  background: #fdeceb;
  color: var(--danger-text);
}

/* Sections and fields */

section {
  margin-top: 22px;
}

/* The renderer has no `break-after: avoid`. An unbreakable box that overlaps
   the section's first row keeps the heading on the page of that row. */
h2 {
  margin-bottom: -37px;
  padding-bottom: 44px;
  break-inside: avoid;
  color: var(--accent-text);
  font-size: 10.5px;
  font-weight: 700;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.columns {
  display: flex;
  gap: 32px;
  break-inside: avoid;
}

.columns > *,
.field-value {
  flex: 1;
  min-width: 0;
}

.job {
  break-inside: avoid;
}

.job + .job {
  margin-top: 22px;
  border-top: 1px solid var(--border);
}

.party-name {
  margin-bottom: 5px;
  font-size: 14px;
  font-weight: 700;
}

.field {
  display: flex;
  padding: 1.5px 0;
}

.field-label {
  width: 118px;
  color: var(--text-muted);
}

.metric-row {
  display: grid;
  grid-template-columns: 170px 171px 160px minmax(0, 1fr);
  gap: 12px;
  padding: 14px 0;
  border-bottom: 1px solid var(--border);
  break-inside: avoid;
}

.metric-value,
.total-value {
  font-size: 15px;
  font-weight: 700;
}

/* Tables */

table {
  width: 100%;
  border-spacing: 0;
  font-size: 11px;
  table-layout: fixed;
}

th,
td {
  padding: 7px 8px;
  border-bottom: 1px solid var(--border);
  break-inside: avoid;
  vertical-align: top;
}

th {
  background: var(--surface);
  color: var(--text-muted);
  font-size: 10.5px;
  font-weight: 600;
}

/* Overlaps the last row, so that the total is never alone on a page. */
.total {
  display: flex;
  align-items: baseline;
  justify-content: flex-end;
  gap: 24px;
  margin-top: -10px;
  padding: 20px 8px 0;
  break-inside: avoid;
}

/* Photos */

.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 10px;
  margin-top: 10px;
}

.photo {
  break-inside: avoid;
}

.photo-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 210px;
  margin-bottom: 3px;
  background: var(--surface);
}

.photo-caption {
  display: flex;
  gap: 8px;
  font-size: 10.5px;
  white-space: nowrap;
}

.photo-frame img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
