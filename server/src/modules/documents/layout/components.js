import {direction as getDirection} from 'direction';
import {html} from 'htm/react';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Gives an empty paragraph the height of one line.
const NO_BREAK_SPACE = '\u00a0';

/** Each line of `value` is a paragraph with the direction of its first letter. */
export function Text({value, className = ''}) {
  if (!value) {
    return null;
  }
  return value.split(LINE_BREAK).map(line => {
    const direction = getDirection(line) === 'rtl' ? 'rtl' : 'ltr';
    return html`<p className="text ${className}" dir=${direction}>
      ${line.trim() || NO_BREAK_SPACE}
    </p>`;
  });
}

export function SingleLineText({value, className}) {
  const line = value?.split(LINE_BREAK).join(' ');
  return html`<${Text} className=${className} value=${line} />`;
}

/** @param {{label: string, tone: 'neutral' | 'success' | 'info' | 'warning' | 'danger'}} props */
export function StatusChip({label, tone}) {
  return html`<div className="chip ${tone}">${label}</div>`;
}

export function Notice({title, tone, text}) {
  return html`
    <div className="notice ${tone}">
      <p className="strong">${title}</p>
      <${Text} className="prose" value=${text} />
    </div>
  `;
}

export function Section({title, children}) {
  return html`
    <section>
      <h2>${title}</h2>
      ${children}
    </section>
  `;
}

/** @param {{metrics: {label: string, value: string, caption?: string}[]}} props */
export function MetricRow({metrics}) {
  return html`
    <div className="metric-row">
      ${metrics.map(
        ({label, value, caption}) => html`
          <div>
            <p className="muted">${label}</p>
            <${Text} className="metric-value" value=${value} />
            <${Text} className="muted" value=${caption} />
          </div>
        `,
      )}
    </div>
  `;
}

/** @param {{fields: Record<string, string | null>}} props Values by label. An empty value is omitted. */
export function FieldList({fields}) {
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(
      ([label, value]) => html`
        <div className="field">
          <p className="field-label">${label}</p>
          <div className="field-value"><${Text} value=${value} /></div>
        </div>
      `,
    );
}

export function Party({title, name, fields}) {
  return html`
    <${Section} title=${title}>
      <${Text} className="party-name" value=${name} />
      <${FieldList} fields=${fields} />
    <//>
  `;
}

export function CompanyParty({title, company, extraFields}) {
  const fields = {
    Permit: company.permitNo,
    Address: company.address,
    Phone: company.phone,
    ...extraFields,
  };
  return html`<${Party}
    title=${title}
    name=${company.name}
    fields=${fields} />`;
}

export function EntityParty({entity}) {
  const fields = {
    Licence: entity.licenceNo,
    Address: entity.address,
    Area: entity.area,
    Phone: entity.phone,
  };
  return html`<${Party}
    title="Business"
    name=${entity.name}
    fields=${fields} />`;
}
