import {html} from 'htm/react';
import {Text} from './components.js';

/**
 * @typedef {object} Column
 * @property {string} title
 * @property {number} [width] In CSS pixels. A column without one takes the remaining width.
 * @property {'left' | 'right'} [textAlign]
 * @property {(row: object, rowIndex: number) => Cell} getCell
 *
 * @typedef {object} Cell
 * @property {string} text
 * @property {string} [className] Applies to `text`.
 * @property {(string | null)[]} [captions] Secondary lines. An empty one is omitted.
 */

function TableCell({text, className, captions = [], textAlign}) {
  return html`
    <td className="align-${textAlign}">
      <${Text} className=${className} value=${text} />
      ${captions.map(
        caption => html`<${Text} className="muted" value=${caption} />`,
      )}
    </td>
  `;
}

function TableRow({columns, row, rowIndex}) {
  const cells = columns.map(
    ({getCell, textAlign = 'left'}) => html`
      <${TableCell} textAlign=${textAlign} ...${getCell(row, rowIndex)} />
    `,
  );
  return html`
    <tr>
      ${cells}
    </tr>
  `;
}

/**
 * The renderer repeats the header row on each page.
 *
 * @param {{columns: Column[], rows: object[], total?: {label: string, value: string}}} props
 */
export function Table({columns, rows, total}) {
  const headerCells = columns.map(
    ({title, width = 'auto', textAlign = 'left'}) => html`
      <th style=${{width, textAlign}}>${title}</th>
    `,
  );
  const bodyRows = rows.map(
    (row, rowIndex) => html`
      <${TableRow} columns=${columns} row=${row} rowIndex=${rowIndex} />
    `,
  );
  return html`
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>
    ${total && html`<${TableTotal} ...${total} />`}
  `;
}

function TableTotal({label, value}) {
  return html`
    <div className="total">
      <p className="strong">${label}</p>
      <p className="total-value">${value}</p>
    </div>
  `;
}
