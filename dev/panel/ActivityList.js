import {useEffect, useState} from 'react';

const MAX_ROW_COUNT = 50;

const LINK_FORMATTERS = {
  appSettings: () => 'App settings',
  nfcSettings: () => 'NFC settings',
  dialer: ({phone}) => `Call ${phone}`,
  directions: ({destination}) => `Directions to ${destination.name}`,
};

const ROW_FORMATTERS = {
  response: ({method, url, status}) => ({
    label: `${method} ${url}`,
    result: status,
    isFailure: typeof status === 'string' || status >= 400,
  }),
  notification: ({title}) => ({label: title, result: 'Shown'}),
  link: link => ({label: LINK_FORMATTERS[link.type](link), result: 'Opened'}),
  pdf: ({fileName, bytes}) => ({
    label: fileName,
    result: 'Shared',
    href: URL.createObjectURL(new Blob([bytes], {type: 'application/pdf'})),
  }),
};

export function ActivityList({controls}) {
  const [rows, setRows] = useState([]);

  useEffect(
    () =>
      controls?.onActivity(({kind, details}) => {
        if (kind in ROW_FORMATTERS) {
          const row = {
            id: crypto.randomUUID(),
            ...ROW_FORMATTERS[kind](details),
          };
          setRows(previous => [row, ...previous].slice(0, MAX_ROW_COUNT));
        }
      }),
    [controls],
  );

  return (
    <div className="activity">
      {rows.length === 0 && (
        <p>API calls, opened links and shared PDFs appear here.</p>
      )}
      <ul>
        {rows.map(({id, label, result, href, isFailure}) => (
          <li key={id} className={isFailure ? 'failure' : undefined}>
            {href ? (
              <a href={href} target="_blank" rel="noreferrer">
                {label}
              </a>
            ) : (
              <span title={label}>{label}</span>
            )}
            <span>{result}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}
