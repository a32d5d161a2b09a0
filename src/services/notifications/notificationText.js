const HTML_REPLACEMENTS = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '<br>',
};

/** Android parses a notification's title and body as HTML; iOS shows them as given. */
export function formatNotificationText(platform, text) {
  return platform === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_REPLACEMENTS[character])
    : text;
}
