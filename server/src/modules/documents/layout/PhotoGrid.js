import {html} from 'htm/react';
import {SingleLineText} from './components.js';

const PHOTO_KIND_LABELS = {before: 'Before cleaning', after: 'After cleaning'};

function Photo({photo, index, subject}) {
  const caption = PHOTO_KIND_LABELS[photo.kind] ?? `Photo ${index + 1}`;
  const placeholder = photo.isReceived
    ? 'Photo file missing'
    : 'Photo not received yet';
  const content = photo.dataUrl
    ? html`<img src=${photo.dataUrl} alt=${caption} />`
    : html`<p className="muted">${placeholder}</p>`;
  return html`
    <div className="photo">
      <div className="photo-frame">${content}</div>
      <div className="photo-caption">
        <p className="strong">${caption}</p>
        <${SingleLineText} className="muted" value=${subject} />
      </div>
    </div>
  `;
}

/** Each caption repeats `subject`, because the grid can continue on another page. */
export function PhotoGrid({photos, subject}) {
  return html`
    <div className="photo-grid">
      ${photos.map(
        (photo, index) =>
          html`<${Photo} photo=${photo} index=${index} subject=${subject} />`,
      )}
    </div>
  `;
}
