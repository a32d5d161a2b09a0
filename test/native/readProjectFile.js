import {readFileSync} from 'node:fs';

import {resolveProjectPath} from '../../scripts/paths';

export function readProjectFile(...segments) {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}
